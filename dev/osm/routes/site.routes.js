import express from 'express';
import { homePage } from '../pages/home-page.js';
import { sendPage } from '../pages/layout.js';
import { missingTracePage, tracePage } from '../pages/trace-page.js';
import { describeState } from './control.routes.js';

export const createSiteRoutes = ({ osm, traces }) =>
  express
    .Router()
    .get(['/', '/traces/mine'], (request, response) =>
      sendPage(response, homePage(describeState(osm))),
    )
    .get('/user/:login/traces/:id', ({ params }, response) => {
      const trace = traces.find(params.id);
      if (trace) sendPage(response, tracePage(trace));
      else sendPage(response.status(404), missingTracePage());
    });
