html,
body {
  height: 100%;
  margin: 0;
  overflow: clip;
  overscroll-behavior: none;
  touch-action: none;
}

html {
  background: var(--reader-page-color, transparent);
  color: var(--reader-text-color);
  font-size: var(--reader-font-size);
  -webkit-text-size-adjust: none;
  text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}

/* Unlike "hidden", "clip" cannot be scrolled by a selection handle or by focus. */
main {
  position: fixed;
  top: 0;
  bottom: 0;
  left: var(--reader-page-left);
  width: var(--reader-page-width);
  overflow: clip;
}

#strip {
  position: absolute;
  top: var(--reader-page-top);
  width: var(--reader-page-width);
  will-change: transform;
}

.part {
  position: absolute;
  top: 0;
  left: 0;
  box-sizing: border-box;
  width: var(--reader-page-width);
  height: var(--reader-page-height);
  padding: 0 calc(var(--reader-column-gap) / 2);
  column-width: var(--reader-column-width);
  column-gap: var(--reader-column-gap);
  column-fill: auto;
  direction: var(--reader-direction);
  font-family: var(--reader-font-family);
  line-height: var(--reader-line-spacing);
  transform: translateY(0);
}

.part[data-state="hidden"] {
  display: none;
}

/* Changing one transform to another needs no second layout, whereas changing the opacity or visibility does. */
.part[data-state="measuring"] {
  transform: translateY(200vh);
}
