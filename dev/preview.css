/* The app draws its own focus border, and a phone draws no outline. */
#root input:focus,
[role='dialog'] :is(input, textarea):focus {
  outline: none;
}

body {
  font-family: sans-serif;
}

/* Unlike a native input, a browser input has an intrinsic minimum width. */
input {
  min-width: 0;
}

/* Yoga lays out only the Counter row that changed. In a flex column, Chromium lays out every row. */
div:has(> .rounded-card input[inputmode='numeric']) {
  display: block;
}

/*
 * A phone redraws only the views that changed. Chromium also processes the rows far off screen.
 * The default Counter has 17 rows and headers, which this rule would only make slower.
 */
.rounded-card:nth-child(n + 18):has(input[inputmode='numeric']) {
  content-visibility: auto;
  contain-intrinsic-height: auto 44px;
}

::selection {
  background: color-mix(in srgb, var(--color-primary) 30%, transparent);
}

.date-time-picker {
  padding: 12px;
  border: 1px dashed var(--color-border-strong);
  border-radius: 12px;
  background: var(--color-surface);
  color: var(--color-foreground);
  color-scheme: light dark;
}

.receipt-viewer[open] {
  display: grid;
  grid-template: auto 1fr / 1fr auto auto;
  gap: 16px;
  width: 794px;
  height: 100%;
  padding: 24px;
  border-radius: 12px;
  background: white;
  color: black;
}

.receipt-viewer::backdrop {
  background: rgb(0 0 0 / 55%);
}

.receipt-viewer button {
  font-weight: 700;
}

.receipt-viewer iframe {
  grid-column: 1 / -1;
  width: 100%;
  height: 100%;
}

.number-pad {
  position: fixed;
  inset: auto 0 0;
  z-index: 10000;
  box-sizing: border-box;
  display: none;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px;
  height: var(--keyboard-height);
  padding: 6px 6px calc(6px + env(safe-area-inset-bottom));
  background: var(--color-border);
}

.number-pad span {
  display: grid;
  place-items: center;
  border-radius: 6px;
  background: var(--color-surface-raised);
  color: var(--color-foreground);
  font-size: 24px;
}

.number-pad span:empty {
  visibility: hidden;
}

.has-keyboard {
  --keyboard-height: min(40vh, 264px);
  --tab-bar-height: calc(56px + env(safe-area-inset-bottom));
}

.has-keyboard .number-pad {
  display: grid;
}

/* The keyboard covers the tab bar, and the content above the tab bar ends at the keyboard. */
.has-keyboard #root {
  height: calc(100% - var(--keyboard-height) + var(--tab-bar-height));
}

.has-keyboard [role='dialog'] > div {
  max-height: calc(100% - var(--keyboard-height));
}

/* Icons and badges, which have an inline colour, do not scale on a phone either. */
.has-large-text :is(div, h1)[dir='auto']:not([style*='color']) {
  zoom: 1.5;
}

.has-large-text :is(input, textarea) {
  font-size: 24px !important;
}

.has-large-text input[style*='font-size: 18px'] {
  font-size: 27px !important;
}
