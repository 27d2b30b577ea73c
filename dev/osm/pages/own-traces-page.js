import { LOGINS } from '../accounts.js';
import { html } from '../markup.js';
import { tracePath } from '../replies.js';
import { table } from './layout.js';

export const ownersLink = (trace) =>
  html`<a href="${tracePath(trace)}?as=${trace.login}">${trace.description}</a>`;

export const siteLoginPage = () => ({
  title: 'Log in',
  content: html`<section class="narrow">
    <h1>Log in</h1>
    ${LOGINS.map((login) => html`<p><a href="?as=${login}">${login}</a></p>`)}
  </section>`,
});

export const ownTracesPage = (traces) => {
  const rows = traces.map((trace) => [ownersLink(trace), trace.name, trace.visibility]);
  return {
    title: 'My traces',
    content: html`<section>
      <h1>My traces</h1>
      ${table(['Trace', 'File', 'Visibility'], rows)}
    </section>`,
  };
};
