import { readFileSync } from 'node:fs';
import { html } from '../markup.js';

const STYLE = readFileSync(new URL('style.css', import.meta.url), 'utf8');

export const sendPage = (response, { title, content }) => {
  const head = html`<meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>${title} | Stand-in OSM</title>`;
  const body = html`<header>
      <a href="/">Stand-in OSM</a>
      <small>For development. Nothing here reaches OpenStreetMap.</small>
    </header>
    <main>${content}</main>`;
  response.send(`<!doctype html><html lang="en">${head}<style>${STYLE}</style>${body}</html>`);
};

export const hiddenFields = (fields) =>
  Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );

export const actionButton = (path, label) =>
  html`<form method="post" action="/control${path}"><button>${label}</button></form>`;

export const table = (headings, rows) =>
  html`<table>
    <thead>
      <tr>
        ${headings.map((heading) => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${cells.map((cell) => html`<td>${cell}</td>`)}
          </tr>`,
      )}
    </tbody>
  </table>`;
