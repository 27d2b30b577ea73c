import Flatbush from 'flatbush';
import { clamp } from '../clamp.js';
import { METRES_PER_DEGREE, metresPerDegreeEast } from '../geo.js';
import { groupBy } from '../group-by.js';

/** Flat geometry: it is good to a few centimetres at the distances that matter here. */
const distanceToEdgeM = (place, { from, to }, metresEast) => {
  const x = (place.lon - from.lon) * metresEast;
  const y = (place.lat - from.lat) * METRES_PER_DEGREE;
  const edgeX = (to.lon - from.lon) * metresEast;
  const edgeY = (to.lat - from.lat) * METRES_PER_DEGREE;
  const along = (x * edgeX + y * edgeY) / (edgeX * edgeX + edgeY * edgeY || 1);
  const nearest = clamp(along, 0, 1);
  return Math.sqrt((x - nearest * edgeX) ** 2 + (y - nearest * edgeY) ** 2);
};

/** The even-odd rule, which needs an outline's ways in no order. */
const isWithin = ({ lat, lon }, outline) => {
  let isInside = false;
  for (const { nodes } of outline) {
    for (let index = 1; index < nodes.length; index += 1) {
      const from = nodes[index - 1];
      const to = nodes[index];
      if (from.lat > lat === to.lat > lat) continue;
      const crossingLon = from.lon + ((lat - from.lat) * (to.lon - from.lon)) / (to.lat - from.lat);
      if (crossingLon > lon) isInside = !isInside;
    }
  }
  return isInside;
};

const edgesOf = (ways) => {
  const edges = [];
  for (const { nodes, halfWidthM } of ways) {
    for (let index = 1; index < nodes.length; index += 1) {
      edges.push({ from: nodes[index - 1], to: nodes[index], halfWidthM });
    }
  }
  return edges;
};

const areasOf = (ways) => {
  const areaWays = ways.filter(({ area }) => area);
  const outlines = groupBy(areaWays, ({ area }) => area.id);
  return [...outlines.values()].map((outline) => {
    const corner = (pick) =>
      outline
        .flatMap(({ nodes }) => nodes)
        .reduce((a, b) => ({ lat: pick(a.lat, b.lat), lon: pick(a.lon, b.lon) }));
    const isPartial = outline.length < outline[0].area.wayCount;
    return { from: corner(Math.min), to: corner(Math.max), halfWidthM: 0, outline, isPartial };
  });
};

/** Finds the items whose box, with corners at `from` and `to`, comes within reach of a place. */
const createSearch = (items) => {
  if (items.length === 0) return () => [];
  const tree = new Flatbush(items.length);
  for (const { from, to, halfWidthM } of items) {
    const north = halfWidthM / METRES_PER_DEGREE;
    const east = halfWidthM && halfWidthM / metresPerDegreeEast(from.lat);
    tree.add(
      Math.min(from.lon, to.lon) - east,
      Math.min(from.lat, to.lat) - north,
      Math.max(from.lon, to.lon) + east,
      Math.max(from.lat, to.lat) + north,
    );
  }
  tree.finish();
  return ({ lat, lon }, reachM) => {
    const north = reachM / METRES_PER_DEGREE;
    const east = reachM / metresPerDegreeEast(lat);
    return tree.search(lon - east, lat - north, lon + east, lat + north).map((at) => items[at]);
  };
};

/**
 * Gives a function that says how far a place is from anything mapped, up to `reachM`.
 * @param {import('./osm-ways.js').MappedWay[]} repeatedWays From any number of replies.
 */
export const indexWays = (repeatedWays) => {
  const ways = [...new Map(repeatedWays.map((way) => [way.id, way])).values()];
  const edgesNear = createSearch(edgesOf(ways));
  const areasNear = createSearch(areasOf(ways));

  return (place, reachM) => {
    // With part of an outline unknown, anywhere among the known parts may be inside it.
    const holds = ({ isPartial, outline }) => isPartial || isWithin(place, outline);
    if (areasNear(place, 0).some(holds)) return 0;
    const metresEast = metresPerDegreeEast(place.lat);
    let nearestM = reachM;
    for (const edge of edgesNear(place, reachM)) {
      nearestM = Math.min(nearestM, distanceToEdgeM(place, edge, metresEast) - edge.halfWidthM);
    }
    return Math.max(0, nearestM);
  };
};
