.workbench {
  display: grid;
  grid-template-rows: 100%;
  height: 100%;
  background: var(--dev-fill);
  color: var(--dev-text);
  color-scheme: light dark;
  font: 13px/1.4 Montserrat-Medium;

  main {
    position: relative;
    overflow: clip;
  }

  h2,
  figcaption {
    margin: 0 0 8px;
    color: var(--dev-secondary);
    font: 11px Montserrat-Bold;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
}

.stage {
  position: absolute;
  inset: 50% auto auto 50%;
  display: flex;
  align-items: center;
  justify-content: space-evenly;
  translate: -50% -50%;
}

.phone {
  margin: 0;
  text-align: center;
}

.phone-body {
  box-sizing: content-box;
  width: 390px;
  height: 844px;
  overflow: clip;
  border: 10px solid #1b1b1e;
  border-radius: 54px;
  background: var(--dev-surface);
  box-shadow:
    0 0 0 1.5px #55555c,
    0 18px 40px rgb(0 0 0 / 18%);

  iframe {
    width: 100%;
    height: 100%;
    border: 0;
  }
}
