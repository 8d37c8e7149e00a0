/** The page's bundler loads a stylesheet as minified text. */
declare module "*content.css" {
  const text: string
  export default text
}
