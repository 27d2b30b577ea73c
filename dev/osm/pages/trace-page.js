import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapLon } from '../../../src/rules/geo.js';
import { html } from '../markup.js';
import { formatTime } from '../replies.js';
import { actionButton } from './layout.js';

const MAX_DRAWN_POINTS = 2000;

const drawOutline = (points) => {
  const [origin] = points;
  const stride = Math.ceil(points.length / MAX_DRAWN_POINTS);
  const drawn = points.filter((point, index) => index % stride === 0);
  const metresPerLon = METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const xs = drawn.map(({ lon }) => wrapLon(lon - origin.lon) * metresPerLon);
  const ys = drawn.map(({ lat }) => (origin.lat - lat) * METRES_PER_DEGREE);
  const steps = drawn.map(({ segment }, index) => {
    const command = index > 0 && segment === drawn[index - 1].segment ? 'L' : 'M';
    return `${command}${xs[index].toFixed(1)} ${ys[index].toFixed(1)}`;
  });
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const [width, height] = [Math.max(...xs) - left, Math.max(...ys) - top];
  const margin = Math.max(width, height, 10) / 15;
  const viewBox = [left - margin, top - margin, width + 2 * margin, height + 2 * margin].join(' ');
  return html`<svg role="img" aria-label="The trace's outline" viewBox="${viewBox}">
    <path d="${steps}" />
  </svg>`;
};

const listFacts = (trace) => ({
  Owner: trace.login,
  File: trace.bytes ? html`<a href="/control/uploads/${trace.id}">${trace.name}</a>` : trace.name,
  Uploaded: formatTime(trace.uploadedAtMs),
  Points: trace.status === 'pending' ? 'Waiting to be imported' : trace.points.length,
  Tags: trace.tags.join(', ') || 'None',
  Visibility: trace.visibility,
});

const fact = ([name, value]) =>
  html`<dt>${name}</dt>
    <dd>${value}</dd>`;

export const tracePage = (trace) => ({
  title: `Trace ${trace.id}`,
  content: html`<section>
    <h1>${trace.description}</h1>
    ${trace.points.length > 0 && drawOutline(trace.points)}
    <dl>${Object.entries(listFacts(trace)).map(fact)}</dl>
    ${trace.bytes && actionButton(`/uploads/${trace.id}/delete`, 'Delete this trace')}
  </section>`,
});

export const missingTracePage = () => ({
  title: 'Trace not found',
  content: html`<section class="narrow">
    <h1>Trace not found</h1>
    <p>It was deleted, its import failed, or only its owner may see it.</p>
  </section>`,
});
