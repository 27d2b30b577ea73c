import { html } from '../markup.js';
import { ENDPOINTS } from '../traffic.js';
import { faultPanel } from './fault-panel.js';
import { table } from './layout.js';
import { ownersLink } from './own-traces-page.js';

const UPLOAD_HEADINGS = ['Trace', 'Owner', 'Tags', 'Status', 'File'];
const TRAFFIC_HEADINGS = ['Endpoint', 'Requests', 'Most at once'];

const uploadRow = (upload) => [
  html`${ownersLink(upload)}<small>${upload.id} · ${upload.name}</small>`,
  html`${upload.login}<small>${upload.visibility}</small>`,
  upload.tags.join(', '),
  html`<span class="${upload.status}">${upload.status}</span>
    ${upload.status === 'imported' && html`<small>Points: ${upload.pointCount}</small>`}
    ${upload.status === 'failed' && html`<small>${upload.importError}</small>`}`,
  html`<a href="/control/uploads/${upload.id}">GPX</a>`,
];

const trafficRows = (traffic) =>
  Object.entries(traffic)
    .filter(([, { count }]) => count > 0)
    .map(([endpoint, { count, peakConcurrency }]) => [ENDPOINTS[endpoint], count, peakConcurrency]);

const tableOr = (emptyText, headings, rows) =>
  rows.length > 0 ? table(headings, rows) : html`<p class="muted">${emptyText}</p>`;

export const homePage = ({ uploads, faults, traffic }) => {
  const uploadRows = uploads.map(uploadRow).reverse();
  return {
    title: 'Uploads',
    content: html`<section>
        <h1>Uploads</h1>
        ${tableOr('None yet. Upload a trace in the app, then reload.', UPLOAD_HEADINGS, uploadRows)}
      </section>
      ${faultPanel(faults)}
      <section>
        <h2>Requests</h2>
        ${tableOr('None yet.', TRAFFIC_HEADINGS, trafficRows(traffic))}
      </section>`,
  };
};
