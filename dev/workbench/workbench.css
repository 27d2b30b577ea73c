.workbench {
  --desk: #121212;
  --card: #1c1c1c;
  --well: #2e2e2e;
  --cream: #fff3e5;
  --muted: #bbb3a9;
  --line: #fff3e526;

  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  min-width: 0;
  padding: 20px;
  background: var(--desk);
  color: var(--cream);
  color-scheme: dark;
  font:
    14px/1.35 -apple-system,
    'Segoe UI',
    Roboto,
    Helvetica,
    Arial,
    sans-serif;
}

.workbench * {
  box-sizing: border-box;
  margin: 0;
}

.handset {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100%);
  overflow: hidden;
  border-radius: 24px;
  background: var(--well);
  box-shadow:
    0 0 0 9px #000,
    0 0 0 11px #3c3a37;
}

.handset iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.handset .cover {
  position: absolute;
  inset: 0;
  display: grid;
  align-content: safe center;
  gap: 16px;
  padding: 20px;
  overflow-y: auto;
  background: #22303c;
  text-align: center;
}

.handset .dimmed {
  padding: 40px;
  background: #000000b3;
}

.handset .cover button {
  min-height: 44px;
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 360px;
  max-height: 100%;
}

.panel header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.panel h1 {
  font-size: 20px;
}

.panel header button {
  display: none;
}

.panel .controls {
  display: grid;
  gap: 12px;
  overflow-y: auto;
}

/* The panel takes its own strip of the window, so it never lies over the app. */
@media (max-width: 839px) {
  .workbench {
    flex-direction: column-reverse;
    align-items: stretch;
    gap: 0;
    padding: 0;
  }

  .handset {
    flex: 1;
    width: auto;
    height: auto;
    border-radius: 0;
    box-shadow: none;
  }

  .panel {
    gap: 4px;
    width: auto;
    max-height: 45%;
    padding: 3px 12px;
  }

  .panel h1 {
    color: var(--muted);
    font-size: 12px;
    font-weight: 500;
  }

  .panel header button {
    display: grid;
    min-height: 26px;
    border: 0;
    font-size: 12px;
  }

  .workbench[data-unfolded='false'] .controls {
    display: none;
  }
}
