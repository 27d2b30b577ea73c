:root {
  --ink: #1f2a22;
  --muted: #56635a;
  --line: #d9e0d8;
  --ground: #f3f6f1;
  --green: #2c6e37;
  --red: #b3261e;
  --amber: #8a5a00;
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--ground);
  color: var(--ink);
  font:
    16px/1.45 system-ui,
    sans-serif;
}
body > header {
  display: flex;
  flex-wrap: wrap;
  gap: 0 12px;
  align-items: baseline;
  padding: 14px 20px;
  border-bottom: 1px solid var(--line);
  background: white;
}
body > header a {
  color: inherit;
  font-size: 18px;
  font-weight: 700;
  text-decoration: none;
}
main {
  max-width: 920px;
  margin: auto;
  padding: 4px 16px 32px;
}
section {
  margin-top: 16px;
  padding: 20px;
  border: 1px solid var(--line);
  border-radius: 10px;
  background: white;
  overflow-x: auto;
}
section.narrow {
  max-width: 420px;
  margin: 24px auto;
}
h1,
h2 {
  margin: 0 0 8px;
  font-size: 20px;
  line-height: 1.25;
  overflow-wrap: anywhere;
}
a {
  color: var(--green);
}
small,
th,
dt,
.muted {
  color: var(--muted);
  font-size: 14px;
  font-weight: 400;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 8px 12px 8px 0;
  border-top: 1px solid var(--line);
  text-align: left;
}
thead th {
  border: 0;
}
details {
  margin-bottom: 12px;
}
td small {
  display: block;
}
td:first-child {
  overflow-wrap: anywhere;
}
th:last-child,
td:last-child {
  padding-right: 0;
  text-align: right;
}
dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 6px 20px;
  align-items: baseline;
}
dd {
  margin: 0;
  overflow-wrap: anywhere;
}
button,
input,
select {
  min-height: 44px;
  max-width: 100%;
  padding: 0 14px;
  border: 1px solid var(--line);
  border-radius: 8px;
  background: white;
  color: inherit;
  font: inherit;
}
input {
  width: 110px;
}
label {
  display: grid;
  color: var(--muted);
  font-size: 14px;
}
button,
summary {
  cursor: pointer;
}
button:hover {
  filter: brightness(0.95);
}
button.main {
  border-color: var(--green);
  background: var(--green);
  color: white;
  font-weight: 600;
}
summary {
  padding: 12px 0;
  color: var(--green);
}
.stack {
  display: grid;
  gap: 10px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
  align-items: end;
}
.switches {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(240px, 1fr));
  gap: 10px;
}
[role='switch'] {
  display: flex;
  gap: 10px;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  height: 100%;
  padding-block: 8px;
  text-align: left;
}
[role='switch']::after {
  content: '';
  flex: none;
  width: 40px;
  height: 22px;
  border-radius: 11px;
  background: radial-gradient(circle at 11px, white 8px, #87938a 9px);
}
[aria-checked='true']::after {
  background: radial-gradient(circle at 29px, white 8px, var(--red) 9px);
}
.imported {
  color: var(--green);
}
.pending,
.unlisted {
  color: var(--amber);
}
.failed,
.deleted {
  color: var(--red);
}
svg {
  width: 100%;
  height: 320px;
  border-radius: 8px;
  background: var(--ground);
}
path {
  fill: none;
  stroke: var(--green);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 3;
  vector-effect: non-scaling-stroke;
}
