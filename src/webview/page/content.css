/*
 * Styles for a book's content. In a cascade layer, a normal declaration yields to the publisher's and an important one
 * overrides it, whatever their specificity: the former are defaults, and the latter enforce the user's settings.
 */
@layer reader {
  /* The user's settings */

  :where(:not(svg, svg *, math *)) {
    color: inherit !important;
    -webkit-text-fill-color: currentColor !important;
    background: none !important;
    text-emphasis-color: currentColor !important;
    text-shadow: none !important;
    font-family: inherit !important;
    font-size: inherit !important;
    line-height: inherit !important;
  }

  ::first-letter,
  ::first-line {
    color: inherit !important;
  }

  h1,
  h2,
  h3,
  h4,
  h5,
  h6 {
    line-height: min(var(--reader-line-spacing), 1.3) !important;
    hyphens: manual !important;
    -webkit-hyphens: manual !important;
    break-inside: avoid;
    break-after: avoid;
    font-weight: 600;
  }

  h1 {
    font-size: 1.55rem !important;
  }

  h2 {
    font-size: 1.3rem !important;
  }

  h3 {
    font-size: 1.12rem !important;
  }

  small,
  figcaption,
  caption,
  aside {
    font-size: 0.88rem !important;
  }

  sub,
  sup,
  :is(a[*|type~="noteref"], .fnanchor, .sup, .super, .superscript):not(sup *, :has(sup)) {
    font-size: 0.72em !important;
    line-height: 0 !important;
  }

  a[*|type~="noteref"]:not(sup *, :has(sup)) {
    vertical-align: super;
  }

  rt {
    font-size: 0.5em !important;
    line-height: 1 !important;
  }

  pre,
  code,
  kbd,
  samp,
  tt {
    font-family: ui-monospace, Menlo, monospace !important;
    font-size: 0.85rem !important;
  }

  math {
    font-family: math !important;
    font-size: calc(1rem * var(--reader-formula-scale, 1)) !important;
    line-height: normal !important;
  }

  a[href] {
    color: var(--reader-accent-color) !important;
    text-decoration: none !important;
  }

  /* Everything flows through the columns */

  :where(:not(svg *, math, math *)) {
    position: static !important;
    min-width: 0 !important;
    max-width: 100% !important;
    min-height: 0 !important;
    writing-mode: horizontal-tb !important;
    columns: auto !important;
    border-color: color-mix(in srgb, currentColor 25%, transparent) !important;
    animation: none !important;
  }

  :where(:not(svg, svg *, math, math *, img, hr)) {
    height: auto !important;
    max-height: none !important;
    overflow: visible !important;
    text-wrap-mode: wrap !important;
  }

  :where(:not([data-segment] *, svg *, math, math *, pre, code)) {
    direction: inherit !important;
  }

  /* A larger touch target for note references, which takes no room in the line. */
  sup a[href],
  a[href]:has(> sup),
  a[*|type~="noteref"] {
    position: relative !important;
    margin-inline: -10px !important;
    padding: 10px !important;
  }

  html,
  body {
    display: block !important;
    width: auto !important;
    margin: 0 !important;
    padding: 0 !important;
    border: 0 !important;
  }

  html {
    /* The backdrop that illustrations blend with. */
    background: var(--reader-page-color) !important;
    hyphens: auto;
    -webkit-hyphens: auto;
    overflow-wrap: break-word;
    orphans: 2;
    widows: 2;
    /* WebKit otherwise clips tall glyphs at the top of a column. */
    -webkit-line-box-contain: block glyphs replaced;
  }

  :lang(ko) {
    word-break: keep-all;
  }

  [data-page-start] {
    break-before: column !important;
  }

  p {
    margin-block: 0.7em;
  }

  blockquote,
  figure,
  dd {
    margin-inline: 1.2em;
  }

  ul,
  ol {
    padding-inline-start: 1.6em;
  }

  hr {
    border-style: solid none none;
  }

  pre {
    white-space: pre-wrap !important;
    direction: ltr;
  }

  /* Printed page numbers, which publishers position in a margin that this page does not have. */
  .pagenum,
  .pageno,
  [*|type~="pagebreak"]:not(div, section, p),
  span[role="doc-pagebreak"] {
    font-size: 0 !important;
    border: 0 !important;
    padding: 0 !important;
  }

  img,
  svg {
    max-height: calc(var(--reader-page-height) - 1rem) !important;
    box-sizing: border-box;
    object-fit: contain;
    break-inside: avoid;
  }

  img {
    /* Line art with a transparent ground stays legible on a dark page. */
    mix-blend-mode: var(--reader-image-blend-mode);
    filter: var(--reader-image-filter);
  }

  html[data-single-image] {
    display: grid !important;
    grid-template-columns: 100%;
    align-content: center;
    height: var(--reader-page-height) !important;
    text-align: center;
  }

  html[data-single-image] * {
    margin-block: 0 !important;
    padding-block: 0 !important;
    line-height: 0 !important;
  }

  img[width][height] {
    height: auto;
  }

  img:is([src$=".png" i], [src$=".gif" i], [src$=".svg" i]) {
    background: white !important;
  }

  /* A table ignores its maximum width when it, or a column, has a larger one. */
  table,
  col {
    width: auto !important;
  }

  table {
    border-collapse: collapse;
    font-size: 0.9rem !important;
    break-inside: auto !important;
  }

  td,
  th {
    padding: 0.15em 0.35em;
    vertical-align: top;
    white-space: normal !important;
  }

  table[data-wide] {
    font-size: 0.75rem !important;
    overflow-wrap: anywhere !important;
  }

  /* Passages */

  /* A publisher's rule for every span is not meant for these. */
  [data-segment],
  [data-segment] > span {
    display: inline !important;
    float: none !important;
    margin: 0 !important;
    padding: 0 !important;
    text-align: inherit !important;
    text-indent: inherit !important;
  }

  [data-pair],
  [data-pair] > span {
    display: block !important;
  }

  [data-pair] {
    margin-block-end: 1em !important;
    /* Space separates pairs, so a first-line indent is dropped. A hanging indent leaves the property unset. */
    text-indent: var(--reader-pair-indent) !important;
  }

  [data-pair] + br,
  [data-pair] + br + br {
    display: none !important;
  }

  [data-pair="short"] {
    break-inside: avoid;
  }

  [data-pair] > .twinleaf-translation {
    margin-block-start: 0.2em !important;
    opacity: 0.6 !important;
  }

  /* The accent colour would fall below a contrast of 4.5:1 at that opacity. */
  [data-pair] > .twinleaf-translation a[href],
  a[href] [data-pair] > .twinleaf-translation {
    color: var(--reader-text-color) !important;
  }

  .twinleaf-translation:not(:lang(ja), :lang(zh), :lang(ko)) * {
    text-emphasis: none !important;
  }

  :is(h1, h2, h3, h4, h5, h6, td, th, caption, figcaption) > [data-pair]:last-child {
    margin-block-end: 0 !important;
  }

  :is(h1, h2, h3) .twinleaf-original + .twinleaf-translation {
    font-size: 0.85em !important;
  }

  [data-state="pending"] > .twinleaf-original:only-child::after {
    content: "\a0···" / "";
    color: var(--reader-muted-color);
    -webkit-text-fill-color: currentColor;
    font: 400 0.8rem / 0 system-ui;
    letter-spacing: 0.08em;
  }

  .twinleaf-retry {
    /* The padding enlarges the touch target, and the negative margin keeps it out of the line's height. */
    box-sizing: content-box;
    width: 1rem;
    height: 1rem !important;
    margin: -14px -8px;
    padding: 14px;
    border: 0;
    vertical-align: -0.15rem;
    background: var(--reader-accent-color) !important;
    mask:
      url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16' fill='none' stroke='black' stroke-width='1.6' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='M13.5 8a5.5 5.5 0 1 1-1.8-4.1l1.6 1.5M13.5 2v3.6H9.9'/%3E%3C/svg%3E")
      center / 1rem no-repeat;
  }

  ::selection {
    background: color-mix(in srgb, var(--reader-accent-color) 30%, transparent);
  }

  ::highlight(twinleaf) {
    background-color: color-mix(in srgb, var(--reader-accent-color) 24%, transparent);
  }

  [data-pair] > .twinleaf-translation::highlight(twinleaf) {
    background-color: color-mix(in srgb, var(--reader-accent-color) 40%, transparent);
  }
}
