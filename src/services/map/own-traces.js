import { Mutex } from 'async-mutex';
import { AppError } from '../../rules/app-error.js';
import { TOPICS } from '../../rules/topics.js';
import { lineOfPoints } from '../../rules/track/line.js';
import { keptRanges } from '../../rules/track/ranges.js';
import { createSketch } from '../../rules/track/sketch.js';
import { cutIntoTiles, scaleOfTile } from '../../rules/track/tiles.js';
import {
  deleteTileLines,
  insertTileLines,
  markTiled,
  selectTileLines,
  selectUntiled,
  unmarkOutdated,
} from '../storage/tile-table.js';
import { selectTrace } from '../storage/trace-table.js';

const EXACT_VERTICES_PER_TILE = 1500;
const REMEMBERED_SKETCHES = 200;
const ROWS_PER_WRITE = 100;
const TRACES_PER_REDRAW = 50;

const drawOn = (sketch, lines) =>
  lines.flatMap((line) => {
    const pen = sketch.startPen();
    pen.add(line);
    return pen.finish();
  });

/**
 * Everywhere that the owner has been, as lines by tile. Once a tile is crowded, a trace adds to it
 * only the ground that no earlier trace covers, so a view costs the same after any number of commutes.
 */
export const createOwnTraces = ({ ownerId, storage, startPacing }) => {
  const queue = new Mutex();
  const readTiles = (tiles, beforeKey) =>
    storage.read((sql) => selectTileLines(sql, ownerId, tiles, beforeKey));

  const openSketch = async (sketches, tile, trackKey) => {
    const sketch = createSketch({
      ...scaleOfTile(tile),
      exactVertexCount: EXACT_VERTICES_PER_TILE,
    });
    for (const { linesJson } of await readTiles([tile], trackKey)) {
      drawOn(sketch, JSON.parse(linesJson));
    }
    if (sketches.size >= REMEMBERED_SKETCHES) sketches.clear();
    sketches.set(tile, sketch);
    return sketch;
  };

  const tileTrace = async (untiled, { sketches, pace }) => {
    const trace = await storage.read((sql) => selectTrace(sql, untiled));
    if (trace?.trackKey !== untiled.trackKey) return;
    const rows = [];
    let isThinned = false;
    let isFirstWrite = true;

    const writeRows = async (sql) => {
      if (isFirstWrite) await deleteTileLines(sql, trace.trackKey);
      isFirstWrite = false;
      await insertTileLines(sql, trace, rows.splice(0));
    };

    for (const range of keptRanges(trace)) {
      let overlap = [];
      for await (const points of storage.readPages(trace, range)) {
        for (const [tile, lines] of cutIntoTiles(lineOfPoints([...overlap, ...points]).vertices)) {
          const sketch = sketches.get(tile) ?? (await openSketch(sketches, tile, trace.trackKey));
          const drawn = drawOn(sketch, lines);
          if (drawn.length > 0) rows.push([tile, drawn]);
          isThinned ||= sketch.isCrowded();
        }
        overlap = points.slice(-1);
        if (rows.length >= ROWS_PER_WRITE) await storage.write(writeRows);
        await pace();
      }
    }
    await storage.write(async (sql) => {
      await writeRows(sql);
      await markTiled(sql, { ...untiled, isThinned });
    });
  };

  const catchUp = async () => {
    const job = { sketches: new Map(), pace: startPacing({}) };
    const waiting = await storage.write(async (sql) => {
      await unmarkOutdated(sql, ownerId);
      return selectUntiled(sql, ownerId);
    });
    for (const [index, untiled] of waiting.entries()) {
      await job.pace();
      // A trace that is damaged, or was deleted just now, must not keep the others off the map.
      await tileTrace(untiled, job).catch((error) => {
        if (!(error instanceof AppError)) throw error;
      });
      if (index % TRACES_PER_REDRAW === 0) storage.announceChange([TOPICS.tiles]);
    }
    storage.announceChange([TOPICS.tiles]);
  };

  return {
    /** Brings the tiles up to date with the library. Only the map calls for that work. */
    catchUp: () => queue.runExclusive(catchUp),
    /** Each `{ traceId, linesJson }` in the tiles that `tilesInView` named, oldest first. */
    readTiles,
  };
};
