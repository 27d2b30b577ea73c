import { LOGINS } from '../accounts.js';
import { FAULT_KINDS } from '../fault-kinds.js';
import { html } from '../markup.js';
import { ENDPOINTS } from '../traffic.js';
import { actionButton, hiddenFields, table } from './layout.js';

const SWITCHES = {
  'Down for maintenance (503)': { endpoint: 'all', kind: 'status', status: 503 },
  'Every answer takes 5 s': { endpoint: 'all', kind: 'slow', delayMs: 5000 },
  'Sign-in never answers': { endpoint: 'token', kind: 'hold' },
  'Upload: user blocked (403)': {
    endpoint: 'upload',
    kind: 'status',
    status: 403,
    message: 'Your access to the API has been blocked.',
  },
  'Upload: too many (429)': { endpoint: 'upload', kind: 'status', status: 429 },
  'Upload: held': { endpoint: 'upload', kind: 'hold' },
  'Upload: cut in mid-file': { endpoint: 'upload', kind: 'cutRequest' },
  'Upload: reply lost': { endpoint: 'upload', kind: 'loseReply' },
  'Upload: listed only later': { endpoint: 'upload', kind: 'listLater' },
  'Upload: import fails': { endpoint: 'upload', kind: 'failImport' },
  'Nearby: server error (500)': { endpoint: 'trackpoints', kind: 'status', status: 500 },
  'Nearby: cut in mid-reply': { endpoint: 'trackpoints', kind: 'cutReply' },
};
const ENDPOINT_LABELS = { ...ENDPOINTS, all: 'Every endpoint' };

const faultSwitch = ([label, settings], faults) => {
  const active = faults.find((fault) =>
    Object.entries(settings).every(([name, value]) => fault[name] === value),
  );
  const path = active ? `/faults/${active.id}/release` : '/faults';
  return html`<form method="post" action="/control${path}">
    ${hiddenFields(settings)}
    <button role="switch" aria-checked="${active ? 'true' : 'false'}">${label}</button>
  </form>`;
};

const option = (value, label) => html`<option value="${value}">${label}</option>`;
const ENDPOINT_OPTIONS = Object.entries(ENDPOINT_LABELS).map(([name, text]) => option(name, text));
const KIND_OPTIONS = Object.entries(FAULT_KINDS).map(([kind, { label }]) => option(kind, label));

const CUSTOM_FAULT_FORM = html`<form class="row" method="post" action="/control/faults">
  <label
    >Endpoint
    <select name="endpoint">
      ${ENDPOINT_OPTIONS}
    </select></label
  >
  <label
    >Fault
    <select name="kind">
      ${KIND_OPTIONS}
    </select></label
  >
  <label>Status <input name="status" type="number" min="200" max="599" /></label>
  <label>Delay in ms <input name="delayMs" type="number" min="0" /></label>
  <label>Times <input name="times" type="number" min="1" placeholder="Always" /></label>
  <button class="main">Switch on</button>
</form>`;

const faultRow = (fault) => [
  html`${FAULT_KINDS[fault.kind].label} ${fault.status}<small
      >${ENDPOINT_LABELS[fault.endpoint]}</small
    >`,
  fault.times ? `${fault.hitCount} of ${fault.times}` : fault.hitCount,
  actionButton(`/faults/${fault.id}/release`, 'Release'),
];

const revokeButton = (login) => actionButton(`/tokens/${login}/revoke`, `Revoke ${login}'s token`);

export const faultPanel = (faults) =>
  html`<section>
      <h2>Faults</h2>
      <p class="muted">Switching a fault off also lets go of whatever it holds.</p>
      <div class="switches">${Object.entries(SWITCHES).map((it) => faultSwitch(it, faults))}</div>
      <details>
        <summary>Another fault</summary>
        ${CUSTOM_FAULT_FORM}
      </details>
      ${faults.length > 0 && table(['Switched on', 'Struck', 'Action'], faults.map(faultRow))}
    </section>
    <section>
      <h2>Tokens</h2>
      <p class="muted">A user's devices share one token. Once it is revoked, they all get a 401.</p>
      <div class="row">${LOGINS.map(revokeButton)}</div>
    </section>`;
