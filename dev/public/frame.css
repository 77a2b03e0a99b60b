/* The device frame and its controls. */

.preview {
  display: flex;
  flex: 1;
  justify-content: center;
  align-items: center;
  gap: 40px;
  background: light-dark(#d9dce1, #26272c);
  color: light-dark(#18181b, #f4f4f5);
  color-scheme: light dark;
  font:
    13px/1.4 system-ui,
    sans-serif;
}

.preview iframe {
  display: block;
  border: 0;
  border-radius: 38px;
  box-shadow:
    0 0 0 10px #101114,
    0 24px 60px #0006;
  transform-origin: top left;
}

.preview aside {
  display: grid;
  flex: none;
  gap: 10px;
  width: 300px;
  max-height: 96vh;
  overflow-y: auto;
}

.preview h1 {
  margin: 0;
  font-size: 18px;
}

.preview section {
  display: grid;
  gap: 6px;
  padding: 12px 14px;
  border-radius: 14px;
  background: light-dark(#fff, #1a1b1f);
}

.preview h2,
.preview p {
  margin: 0;
  font-size: 13px;
}

.preview :is(label, form) {
  display: flex;
  justify-content: space-between;
  align-items: center;
  gap: 8px;
}

.preview :is(button, select, input) {
  box-sizing: border-box;
  min-width: 0;
  height: 30px;
  padding: 0 10px;
  border: 0;
  border-radius: 8px;
  background: light-dark(#e7e8ec, #34353b);
  font: inherit;
}

.preview select {
  width: 160px;
}

.preview input {
  flex: 1;
}

.preview button {
  cursor: pointer;
}
