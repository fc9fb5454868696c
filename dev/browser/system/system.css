:root {
  --inset-top: 0px;
  --inset-bottom: 0px;
}

:root[data-framed] {
  --inset-top: 20px;

  @media (min-height: 700px) {
    --inset-top: 47px;
    --inset-bottom: 34px;
  }

  /* A page cannot set env(safe-area-inset-*), so override the element that measures it. */
  [style*="safe-area-inset-top"] {
    padding-block: var(--inset-top) var(--inset-bottom) !important;
  }
}

/* On a phone, only inputs and `selectable` text can be selected. */
body {
  user-select: none;
}

/* A phone detaches its inactive tabs, which the browser would keep drawing behind the active one. */
[style*="z-index: -1"] > [aria-hidden="true"] {
  content-visibility: hidden;
}

/* A phone draws no permanent scroll bars, and no focus ring on a text field. */
* {
  scrollbar-width: none;
}

:is(input:not([type="checkbox"]), textarea):focus {
  outline: none;
}

.system-ui {
  position: relative;
  z-index: 100000;
  text-size-adjust: 100%;
  color: var(--dev-text);
  font:
    15px/1.3 system-ui,
    sans-serif;

  button {
    border: 0;
    background: none;
    color: var(--dev-system-action);
    font: inherit;
    cursor: pointer;
  }

  /* Generated text cannot match a test's text locator. */
  [data-label]::before {
    content: attr(data-label);
  }
}

.system-status-bar {
  position: fixed;
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 calc(var(--inset-top) * 0.66);
  font: clamp(12px, var(--inset-top) / 3, 15px) Montserrat-SemiBold;
  pointer-events: none;
}

.system-home-bar {
  position: fixed;
  inset: auto 33% calc(var(--inset-bottom) - 26px);
  height: 5px;
  border-radius: 3px;
  background: currentColor;
  pointer-events: none;
}

/* Stays within the header's height, and clear of its back button. */
.system-banner {
  position: fixed;
  inset: max(3px, var(--inset-top) - 10px) 6px auto 54px;
  display: flex;
  align-items: center;
  padding: 4px 0 4px 12px;
  border-radius: 14px;
  background: #2c2c30;
  box-shadow: 0 4px 16px rgb(0 0 0 / 25%);
  color: #ffffff;
  font-size: 12px;
  pointer-events: none;

  p {
    display: -webkit-box;
    flex: 1;
    margin: 0;
    overflow: hidden;
    overflow-wrap: anywhere;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 3;
  }

  strong {
    display: block;
    color: #7ee2a0;
  }

  button {
    width: 44px;
    height: 44px;
    color: inherit;
    font-size: 20px;
    pointer-events: auto;
  }
}

.system-backdrop {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 35%);
}

.system-prompt {
  display: grid;
  grid-template-columns: 1fr 1fr;
  width: 270px;
  border-radius: 14px;
  background: var(--dev-surface);
  text-align: center;

  p {
    grid-column: span 2;
    margin: 0;
    padding: 20px 16px;
    border-bottom: 1px solid var(--dev-hairline);
    font-weight: 600;
  }

  button {
    height: 44px;
  }

  button:last-child {
    border-left: 1px solid var(--dev-hairline);
    font-weight: 600;
  }
}

.system-settings {
  position: fixed;
  inset: 0;
  padding: var(--inset-top) 16px;
  background: var(--dev-fill);

  button {
    height: 44px;
    padding: 0;
  }

  h1 {
    margin: 4px 0 24px;
    font-size: 30px;
    font-weight: 700;
  }

  h2 {
    margin: 0 16px 8px;
    color: var(--dev-secondary);
    font-size: 12px;
    font-weight: 400;
    text-transform: uppercase;
  }

  > div {
    padding: 4px 16px;
    border-radius: 12px;
    background: var(--dev-surface);
  }
}
