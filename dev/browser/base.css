@font-face {
  font-family: Montserrat-Regular;
  src: url("../../app/src/assets/fonts/Montserrat-Regular.ttf");
}

@font-face {
  font-family: Montserrat-Medium;
  src: url("../../app/src/assets/fonts/Montserrat-Medium.ttf");
}

@font-face {
  font-family: Montserrat-SemiBold;
  src: url("../../app/src/assets/fonts/Montserrat-SemiBold.ttf");
}

@font-face {
  font-family: Montserrat-Bold;
  src: url("../../app/src/assets/fonts/Montserrat-Bold.ttf");
}

:root {
  --dev-accent: #cc0000;
  --dev-tint: #fff2f2;
  --dev-text: #111111;
  --dev-secondary: #62626f;
  --dev-hairline: #e5e5e5;
  --dev-fill: #f1f1f3;
  --dev-surface: #ffffff;
  --dev-system-action: #0a60d6;
  --dev-keyboard: #d1d4db;
  --dev-key: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --dev-accent: #ff6b6b;
    --dev-tint: #3a1d1f;
    --dev-text: #f4f4f6;
    --dev-secondary: #a9a9b6;
    --dev-hairline: #3a3a40;
    --dev-fill: #161618;
    --dev-surface: #26262a;
    --dev-system-action: #6cb0ff;
    --dev-keyboard: #2b2b2e;
    --dev-key: #5f5f65;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
}

.switch-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
  cursor: pointer;

  input {
    appearance: none;
    width: 42px;
    height: 26px;
    margin: 0;
    border-radius: 13px;
    background: radial-gradient(circle, #ffffff 10px, transparent 11px) left /
      26px no-repeat #9a9aa5;
    cursor: inherit;
    transition: background 150ms;
  }

  input:checked {
    background-color: var(--dev-accent);
    background-position: right;
  }
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* An overlay takes the focus when it opens, and a phone draws no ring around it. */
[tabindex="-1"] {
  outline: none;
}
