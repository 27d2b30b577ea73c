import { CLIENT, LOGINS } from '../accounts.js';
import { html } from '../markup.js';
import { hiddenFields } from './layout.js';

const PERMISSIONS = {
  read_prefs: 'Read your user details',
  read_gpx: 'Read your GPS traces',
  write_gpx: 'Upload GPS traces',
};

const loginButton = (login) =>
  html`<button class="main" name="login_hint" value="${login}">Continue as ${login}</button>`;

export const loginPage = ({ parameters, scopes }) => ({
  title: 'Authorize',
  content: html`<section class="narrow">
    <h1>Let ${CLIENT.name} use your account?</h1>
    <p>It will be able to:</p>
    <ul>
      ${scopes.map((scope) => html`<li>${PERMISSIONS[scope]}</li>`)}
    </ul>
    <form class="stack" method="post" action="/oauth2/authorize">
      ${hiddenFields(parameters)} ${LOGINS.map(loginButton)}
      <button name="deny" value="yes">Deny</button>
    </form>
  </section>`,
});

export const logoutPage = (referer) => ({
  title: 'Log out',
  content: html`<section class="narrow">
    <h1>Log out of the stand-in</h1>
    <form class="stack" method="post" action="/logout">
      ${hiddenFields({ referer })}
      <button class="main">Log out</button>
    </form>
  </section>`,
});

export const authorizationErrorPage = (problem) => ({
  title: 'Error',
  content: html`<section class="narrow">
    <h1>An error has occurred</h1>
    <p>${problem}</p>
  </section>`,
});
