// The package's main entry includes the CSS grammar data. Its documented subpaths do not, but have no typings.
declare module "css-tree/parser" {
  export { parse as default } from "css-tree"
}

declare module "css-tree/generator" {
  export { generate as default } from "css-tree"
}
