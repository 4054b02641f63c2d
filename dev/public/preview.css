/*
 * The `layout` query parameter selects one of:
 *   framed  a phone frame beside the panel (default in a wide window)
 *   full    the app fills the window, and the panel is below it (default in a narrow window)
 *   app     the app alone
 *   phone   the app with a phone's safe areas (the content of the frame)
 */

html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  overscroll-behavior: none;
  scrollbar-width: none;
}

#root {
  display: flex;
  overflow: clip;
  /* As on a phone, a drag selects no text. */
  user-select: none;
}

/* As on a phone, a multiline input is as tall as its text, and an input draws its own focus. */
#root textarea {
  field-sizing: content;
}

#root :is(input, textarea) {
  outline: none;
}

/* Without this, the browser takes a touch on a word's drag handle as the start of a scroll. */
#root [aria-label^='Reorder'] {
  touch-action: none;
}

#phone,
[data-layout='framed'] #root {
  display: none;
}

/* An iframe has no safe areas, so this overrides the element that measures them. */
[data-layout='phone'] body > [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

[data-layout='framed'] body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  overflow: hidden;
  background: linear-gradient(140deg, #eae3ff, #dceeff);
}

[data-layout='framed'] #phone {
  position: relative;
  display: block;
  flex: none;
  width: calc(390px * var(--phone-scale));
  height: calc(844px * var(--phone-scale));
  overflow: clip;
  border: 10px solid #1d1838;
  border-radius: calc(44px * var(--phone-scale) + 10px);
  background: #effbff;
  box-shadow: 0 20px 50px #2b235040;
}

#phone iframe {
  width: 390px;
  height: 844px;
  border: 0;
  transform: scale(var(--phone-scale));
  transform-origin: top left;
}

/* The camera cutout and the home indicator. */
#phone::before,
#phone::after {
  content: '';
  position: absolute;
  z-index: 1;
  inset-inline: 35%;
  border-radius: 99px;
  background: #1d1838;
  pointer-events: none;
}

#phone::before {
  top: 1.2%;
  height: 3.6%;
}

#phone::after {
  bottom: 1%;
  height: 4px;
}

[data-layout='framed'] #panel {
  width: 400px;
  max-height: calc(100% - 24px);
  overflow-y: auto;
  border-radius: 20px;
  box-shadow: 0 12px 36px #2b235020;
}

.print-frame {
  position: fixed;
  visibility: hidden;
}

/* Expo's reload badge would cover the app's bottom left corner. */
.__expo_fast_refresh {
  display: none !important;
}

/* Keeps the scroll offset out of the editor rows' measured positions, as on a phone. */
div:has([aria-label='List name']):not(:has([aria-label='Save'])) {
  position: static;
  transform: none;
}
