// Picks out of a /map.json reply the things that people travel on or across.
import { distanceM } from '../geo.js';

/**
 * @typedef {object} MappedWay
 * @property {string} id The same in every reply that holds the way.
 * @property {{ lat: number, lon: number }[]} nodes
 * @property {number} halfWidthM How far from its line one can be and still be on it.
 * @property {{ id: string, wayCount: number }} [area] The area that it outlines, alone or not.
 */

const NOT_ON_THE_GROUND = ['no', 'proposed', 'planned', 'abandoned', 'razed', 'dismantled'];
const WIDE_ROADS = ['motorway', 'trunk', 'primary', 'secondary', 'pedestrian'];
const HALF_WIDTHS_M = { narrow: 0, wideRoad: 6, piste: 30, runway: 30, ferry: 500 };
/** A walk through a station or a shopping centre is no missing path. A house is too small to matter. */
const MIN_BUILDING_SPAN_M = 60;

const exists = (kind) => kind !== undefined && !NOT_ON_THE_GROUND.includes(kind);

const lineKindOf = (tags) => {
  if (tags.route === 'ferry') return 'ferry';
  if (WIDE_ROADS.includes(tags.highway)) return 'wideRoad';
  if (['runway', 'taxiway'].includes(tags.aeroway)) return 'runway';
  const isNarrow =
    [tags.highway, tags.railway, tags.aerialway].some(exists) ||
    ['track', 'slipway'].includes(tags.leisure) ||
    tags.man_made === 'pier' ||
    tags.public_transport === 'platform';
  if (isNarrow) return 'narrow';
  return exists(tags['piste:type']) ? 'piste' : null;
};

const isOpenGround = (tags) =>
  ['parking', 'marketplace', 'bus_station', 'ferry_terminal'].includes(tags.amenity) ||
  ['services', 'rest_area'].includes(tags.highway) ||
  tags.place === 'square' ||
  tags.aeroway === 'apron' ||
  tags['area:highway'] !== undefined ||
  ((tags.area === 'yes' || tags.type === 'multipolygon') && lineKindOf(tags) !== null);

const isLargeBuilding = (tags, nodes) =>
  exists(tags.building) && nodes.some((node) => distanceM(nodes[0], node) >= MIN_BUILDING_SPAN_M);

const fromWay = ({ id: osmId, tags }, nodes) => {
  const id = `way/${osmId}`;
  const isClosed = nodes[0] === nodes.at(-1);
  if (isClosed && (isOpenGround(tags) || isLargeBuilding(tags, nodes))) {
    return [{ id, nodes, halfWidthM: 0, area: { id, wayCount: 1 } }];
  }
  const kind = lineKindOf(tags);
  return kind ? [{ id, nodes, halfWidthM: HALF_WIDTHS_M[kind] }] : [];
};

/** An area's holes count as part of it, since a doubtful stretch is better missed. */
const fromRelation = ({ id: osmId, tags, members }, nodesOfWay) => {
  const isArea = tags.type === 'multipolygon' && (isOpenGround(tags) || exists(tags.building));
  if (!isArea && tags.route !== 'ferry') return [];
  const id = `relation/${osmId}`;
  const parts = members.filter(({ type, role }) => type === 'way' && role !== 'inner');
  const kind = isArea
    ? { halfWidthM: 0, area: { id, wayCount: parts.length } }
    : { halfWidthM: HALF_WIDTHS_M.ferry };
  return parts.map(({ ref }) => ({ ...kind, id: `${id}/${ref}`, nodes: nodesOfWay(ref) }));
};

/** @returns {MappedWay[]} */
export const readMappedWays = (elements) => {
  const places = new Map();
  const nodeIdsOfWays = new Map();
  for (const { type, id, lat, lon, nodes } of elements) {
    if (type === 'node') places.set(id, { lat, lon });
    else if (type === 'way') nodeIdsOfWays.set(id, nodes);
  }
  // A relation comes without its members outside the box, and an extract may lack nodes too.
  const nodesOfWay = (wayId) =>
    (nodeIdsOfWays.get(wayId) ?? []).map((id) => places.get(id)).filter(Boolean);

  return elements
    .filter(({ type, tags }) => tags && type !== 'node')
    .flatMap((element) =>
      element.type === 'way'
        ? fromWay(element, nodesOfWay(element.id))
        : fromRelation(element, nodesOfWay),
    )
    .filter(({ nodes }) => nodes.length > 1);
};
