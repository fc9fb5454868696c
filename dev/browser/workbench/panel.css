.panel {
  padding: 16px 20px;
  overflow-y: auto;
  border-left: 1px solid var(--dev-hairline);
  background: var(--dev-surface);

  header {
    display: flex;
    align-items: center;
    gap: 8px;
  }
  h1 {
    flex: 1;
    margin: 0;
    font: 20px Montserrat-Bold;
  }
  section {
    margin: 16px 0;
  }
  strong {
    font: 13px Montserrat-Bold;
  }
  small {
    color: var(--dev-secondary);
    font-size: 11px;
  }
  [role="alert"] {
    color: var(--dev-accent);
  }

  button {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }
  button:is(:active, :disabled) {
    opacity: 0.6;
  }

  .link {
    color: var(--dev-accent);
    font: 11px Montserrat-SemiBold;
    cursor: pointer;
  }
  .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }
  section > :is(.row, .switch-row) {
    min-height: 34px;
  }

  .empty {
    margin: 0 0 8px;
    padding: 12px;
    border-radius: 10px;
    background: var(--dev-fill);
    color: var(--dev-secondary);
    font-size: 12px;
  }

  .card,
  .logins button {
    display: grid;
    gap: 2px;
    width: 100%;
    padding: 8px 10px;
    border: 1px solid var(--dev-hairline);
    border-radius: 12px;
    overflow-wrap: anywhere;
    text-align: left;
    white-space: pre-line;
  }

  :is(button.card, .logins button):hover {
    border-color: var(--dev-accent);
    background: var(--dev-tint);
  }
  .card {
    margin-bottom: 8px;
    font-size: 12px;
  }
  .card iframe {
    width: 100%;
    height: 360px;
    margin-top: 8px;
    border: 0;
  }
  .card.event {
    border-left-width: 4px;
  }

  .logins {
    display: grid;
    grid-auto-flow: column;
    grid-template: 1fr 1fr / 1fr 1fr;
    gap: 8px;
    margin-bottom: 6px;
  }

  .segments {
    display: flex;
    border-radius: 8px;
    background: var(--dev-fill);

    button {
      flex: 1;
      height: 34px;
      border-radius: 8px;
      font: 11px Montserrat-SemiBold;
    }
    [aria-pressed="true"] {
      background: light-dark(#3a3a3a, #55555c);
      color: #ffffff;
    }
  }

  .row .segments {
    width: 190px;
    button {
      height: 26px;
    }
  }

  .calendars {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    font-size: 11px;

    span {
      display: flex;
      align-items: center;
      padding-left: 10px;
      border: 1px solid var(--dev-hairline);
      border-radius: 14px;
    }
    i {
      width: 8px;
      height: 8px;
      margin-right: 6px;
      border-radius: 4px;
    }
    span button {
      width: 24px;
      height: 24px;
      color: var(--dev-secondary);
      font-size: 15px;
    }
  }

  footer {
    display: flex;
    gap: 8px;

    button {
      flex: 1;
      height: 34px;
      border: 1px solid var(--dev-hairline);
      border-radius: 17px;
      font: 12px Montserrat-SemiBold;
    }
  }
}
