.workbench section {
  display: grid;
  gap: 10px;
  padding: 15px;
  border: 1px solid var(--line);
  border-radius: 15px;
  background: var(--card);
  text-align: left;
}

.workbench h2 {
  font-size: 16px;
}

.workbench :is(p, legend) {
  padding: 0;
  color: var(--muted);
  overflow-wrap: anywhere;
}

.workbench [role='alert'] {
  color: #ff6b6b;
}

:where(.workbench) :is(button, .button) {
  position: relative;
  display: grid;
  place-items: center;
  min-height: 36px;
  padding: 0 8px;
  border: 1px solid var(--line);
  border-radius: 10px;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.workbench :is(button, .button):hover {
  background: var(--line);
}

.workbench :is(:focus-visible, :is(.button, .choice label):has(:focus-visible)) {
  outline: 2px solid #6db7ff;
  outline-offset: 1px;
}

/* The label is what shows; the input lies over it, unseen, and takes the click. */
.workbench :is(.button, .choice) input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.workbench .actions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  margin-top: 4px;
}

.workbench .choice {
  padding: 0;
  border: 0;
  font-size: 13px;
}

.workbench .choice div {
  display: flex;
  margin-top: 4px;
  padding: 2px;
  border-radius: 10px;
  background: var(--well);
}

.workbench .choice label {
  position: relative;
  flex: 1;
  padding: 6px 2px;
  border-radius: 8px;
  text-align: center;
  white-space: nowrap;
}

.workbench .choice label:has(:checked) {
  background: var(--cream);
  color: var(--card);
  font-weight: 600;
}

.workbench .switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  cursor: pointer;
}

.workbench .switch input {
  width: 42px;
  height: 24px;
  border-radius: 12px;
  appearance: none;
  background: #4a4a4a radial-gradient(circle, currentColor 8px, transparent 9px) left / 24px
    no-repeat;
  color: var(--cream);
  cursor: inherit;
  transition: background 120ms;
}

.workbench .switch input:checked {
  background-color: var(--cream);
  background-position: right;
  color: var(--card);
}
