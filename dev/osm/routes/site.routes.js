import express from 'express';
import { html } from '../markup.js';
import { homePage } from '../pages/home-page.js';
import { sendPage } from '../pages/layout.js';
import { ownTracesPage, siteLoginPage } from '../pages/own-traces-page.js';
import { missingTracePage, tracePage } from '../pages/trace-page.js';
import { describeState } from './control.routes.js';

const HIDDEN_FROM_OTHERS = ['trackable', 'private'];

const EDITOR_PAGE = {
  title: 'Editor',
  content: html`<h1>Editor</h1>
    <p>On OpenStreetMap, this address opens the map editor at the place that it names.</p>`,
};

/** The site keeps no sessions: a browser is logged out unless the address has `?as=<login>`. */
export const createSiteRoutes = ({ osm, traces }) =>
  express
    .Router()
    .get('/', (request, response) => sendPage(response, homePage(describeState(osm))))
    .get('/edit', (request, response) => sendPage(response, EDITOR_PAGE))
    .get('/traces/mine', ({ query }, response) => {
      const own = traces.list().filter(({ login }) => login === query.as);
      sendPage(response, query.as ? ownTracesPage(own) : siteLoginPage());
    })
    .get('/user/:login/traces/:id', ({ params, query }, response) => {
      const trace = traces.find(params.id);
      const isHidden = HIDDEN_FROM_OTHERS.includes(trace?.visibility) && trace.login !== query.as;
      if (trace && !isHidden) sendPage(response, tracePage(trace));
      else sendPage(response.status(404), missingTracePage());
    });
