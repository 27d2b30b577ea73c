import { readFile } from 'node:fs/promises';
import { readMappedWays } from '../../src/rules/map-check/osm-ways.js';

const parseElements = (text) => {
  try {
    return JSON.parse(text).elements;
  } catch {
    return undefined;
  }
};

/** The ways in a saved reply of OpenStreetMap's /map.json. */
export const readMapFile = async (path) => {
  const elements = parseElements(new TextDecoder().decode(await readFile(path)));
  if (!Array.isArray(elements) || !elements.every((element) => element?.type)) {
    throw new Error('--map takes the JSON of /api/0.6/map.json, with its list of elements.');
  }
  const has = (wanted) => elements.some(({ type }) => type === wanted);
  if (has('way') && !has('node')) throw new Error('The --map file has ways but not their nodes.');
  return readMappedWays(elements);
};

/** Checks the published part of each trace, taking the ways for the whole map. */
export const checkAgainstWays = async ({ mapCheck, publishing }, traces, ways) => {
  const stretches = [];
  for (const trace of traces) {
    await mapCheck.compare(trace, (await publishing.plan(trace)).ranges, ways);
    stretches.push(...((await mapCheck.read(trace))?.stretches ?? []));
  }
  return {
    unmappedM: stretches.reduce((sumM, { lengthM }) => sumM + lengthM, 0),
    unmappedStretches: stretches.map(({ lengthM, middle }) => ({ lengthM, ...middle })),
  };
};
