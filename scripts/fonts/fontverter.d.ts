declare module "fontverter" {
  export function convert(font: Buffer, targetFormat: "sfnt" | "woff" | "woff2"): Promise<Buffer>
}
