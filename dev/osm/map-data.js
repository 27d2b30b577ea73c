import { toPlace } from '../../src/rules/geo.js';
import { surveyTown } from '../town/features.js';
import { readBbox } from './bbox.js';
import { Refusal } from './refusal.js';

const MAX_NODES = 50_000;

const TAGS_OF_LAYER = {
  way: ({ kind, name }) => ({ highway: kind, name }),
  railway: () => ({ railway: 'rail' }),
  river: ({ name }) => ({ waterway: 'river', name }),
  water: () => ({ natural: 'water' }),
  land: ({ kind }) => ({ landuse: kind }),
  building: () => ({ building: 'yes' }),
};

let lastId = 0;
let townWays;

/** A closed way ends on the node that it starts on. */
const createWay = (places, tags) => {
  const nodes = places.map(({ lat, lon }) => ({ type: 'node', id: (lastId += 1), lat, lon }));
  const [first, last] = [nodes[0], nodes.at(-1)];
  if (first.lat === last.lat && first.lon === last.lon) nodes[nodes.length - 1] = first;
  return { type: 'way', id: (lastId += 1), nodes, tags };
};

const listTownWays = () =>
  (townWays ??= surveyTown()
    .filter(({ properties }) => properties.layer in TAGS_OF_LAYER)
    .map(({ properties, geometry: { type, coordinates } }) =>
      createWay(
        (type === 'Polygon' ? coordinates[0] : coordinates).map(toPlace),
        TAGS_OF_LAYER[properties.layer](properties),
      ),
    ));

/** The demo town as OpenStreetMap's data, houses and river banks included. */
export const createMapData = () => {
  const addedWays = [];
  return {
    addWay: (places, tags) => void addedWays.push(createWay(places, tags)),
    /** As on OSM, a way comes whole, and only if one of its nodes is in the box. */
    elementsIn: (bbox) => {
      const isInBox = readBbox(bbox);
      const ways = [...listTownWays(), ...addedWays].filter(({ nodes }) => nodes.some(isInBox));
      const nodes = [...new Set(ways.flatMap((way) => way.nodes))];
      if (nodes.filter(isInBox).length > MAX_NODES) {
        throw new Refusal(400, `You requested too many nodes (limit is ${MAX_NODES}).`);
      }
      return [...nodes, ...ways.map((way) => ({ ...way, nodes: way.nodes.map(({ id }) => id) }))];
    },
  };
};
