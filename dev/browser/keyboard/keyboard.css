.system-ui.keyboard {
  position: fixed;
  inset: auto 0 0;
  z-index: 99999;
  display: grid;
  grid-auto-rows: 1fr;
  gap: 10px;
  padding: 10px 4px calc(6px + var(--inset-bottom) * 2);
  background: var(--dev-keyboard);
  font-size: 21px;
  user-select: none;

  div {
    display: flex;
    gap: 5px;
  }

  span {
    display: grid;
    flex: 1;
    place-items: center;
    border-radius: 6px;
    background: var(--dev-key);
    box-shadow: 0 1px 0 rgb(0 0 0 / 30%);
    cursor: pointer;
  }

  span:active {
    opacity: 0.5;
  }

  .keyboard-command {
    background: color-mix(in srgb, var(--dev-key) 45%, transparent);
    font-size: 13px;
  }

  [data-label="space"] {
    flex: 3;
    background: var(--dev-key);
  }
}

[data-keyboard-inset]::after {
  content: "";
  flex: none;
  height: var(--keyboard-inset);
}
