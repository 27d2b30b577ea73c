import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_CELLS_PER_CHECK, listCells } from '../../src/rules/map-check/cells.js';
import { pointsAlong } from '../helpers/map-data.js';

const numbered = (points) => points.map((point, seq) => ({ segment: 0, ...point, seq }));

test('cells are squares of a fixed grid, and reach past a trace near an edge', async () => {
  const boundsAround = async (place) =>
    (await listCells([numbered([place])])).map(({ bounds }) => bounds.join());
  assert.deepEqual(await boundsAround({ lat: -33.905, lon: -70.655 }), [
    '-70.66,-33.91,-70.65,-33.9',
  ]);
  assert.deepEqual(await boundsAround({ lat: -16.795, lon: 179.9995 }), [
    '179.99,-16.8,180,-16.79',
    '-180,-16.8,-179.99,-16.79',
  ]);
});

test('a long trace is read only as far as one check can go', async () => {
  const points = numbered(pointsAlong('0,0 300000,200000', { stepM: 100 }));
  let readCount = 0;
  function* pages() {
    while (readCount < points.length) yield points.slice(readCount, (readCount += 50));
  }
  const cells = await listCells(pages());
  assert.ok(cells.length > MAX_CELLS_PER_CHECK && cells[MAX_CELLS_PER_CHECK].fromSeq > 150);
  assert.ok(readCount < points.length / 5);
});
