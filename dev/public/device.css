/* Makes the page behave like a device screen. imitate-display.ts sets the variables. */

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  text-size-adjust: var(--text-scale, 100%);
}

#root {
  display: flex;
}

/* Devices draw no permanent scroll bars, and no focus ring around a text input. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* Text follows Yoga's flex defaults: it shrinks only with `flexShrink`, and then below its longest word. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
  max-width: 100%;
}

/* Icons are glyphs, and do not follow the text size on a device. */
[style*='font-family: ionicons'] {
  text-size-adjust: 100%;
}

/* The browser ignores maxFontSizeMultiplier, so these rules approximate the limits of tabs, avatars and titles. */
[role='tab'],
:where([aria-hidden='true'] > [dir='auto']) {
  text-size-adjust: min(var(--text-scale), 120%);
}

[role='heading'] {
  text-size-adjust: min(var(--text-scale), 140%);
}

/* react-native-web draws an old Material switch, and ignores `thumbColor` while it is on. */
div:has(> [role='switch']) {
  width: 50px !important;
  height: 30px !important;

  > div:first-child {
    height: 100%;
    border-radius: 15px !important;
  }

  > div:nth-child(2) {
    top: 2px;
    width: 26px !important;
    height: 26px !important;
    margin-left: 2px !important;
    background: #fff !important;
  }

  &:has(> :checked) > div:nth-child(2) {
    margin-left: -28px !important;
  }
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > [style*='safe-area-inset-top'] {
  padding: var(--inset-top, 0) 0 var(--inset-bottom, 0) !important;
}

/* The camera cut-out and the home indicator show what content must stay clear of. */
body::before,
body::after {
  content: '';
  position: fixed;
  left: 50%;
  z-index: 100000;
  translate: -50%;
  border-radius: 20px;
  pointer-events: none;
}

body::before {
  top: 11px;
  width: 110px;
  height: calc(var(--inset-top, 0px) - 24px);
  background: #000;
}

body::after {
  bottom: 8px;
  width: 134px;
  height: min(5px, var(--inset-bottom, 0px));
  background: #8e8e93;
}

/* The scanner stand-in's picture. */
.camera-view {
  position: absolute;
  inset: 0;
  overflow: hidden;
  background: radial-gradient(circle at 50% 55%, #5b626b, #23262b 75%);
  text-size-adjust: 100%;
}

.camera-view[data-torch='true'] {
  background: radial-gradient(circle at 50% 55%, #b4b6b3, #2c2f34 75%);
}

.camera-label {
  position: absolute;
  top: 50%;
  left: 50%;
  display: flex;
  width: 152px;
  height: 54px;
  padding: 12px 15px 24px;
  translate: -50% -50%;
  rotate: -3deg;
  border-radius: 8px;
  background: #f4f4ef;
}

.camera-label i:nth-child(odd) {
  background: #18181b;
}

.camera-label::after {
  content: attr(data-code);
  position: absolute;
  inset: auto 8px 5px;
  overflow: hidden;
  color: #18181b;
  font: 600 13px monospace;
  text-align: center;
  white-space: nowrap;
}

.date-picker {
  margin: 12px 0;
  padding: 14px;
  border: 1px solid #8e8e93;
  border-radius: 14px;
  color-scheme: light dark;
  font:
    17px system-ui,
    sans-serif;
}

/* A multiline input on a phone starts at one line and grows with its text. */
textarea {
  field-sizing: content;
}
