import { createStore } from 'zustand/vanilla';
import { topicsOfTrace } from '../../rules/topics.js';
import { summaryOfPieces } from '../../rules/track/blocks.js';
import { joinLines, simplifyLine, toCoordinates } from '../../rules/track/line.js';
import { keptRange, wholeRange } from '../../rules/track/ranges.js';
import { createDatabase } from './database.js';
import { deleteFirstPoints, selectPoints } from './point-table.js';
import { deleteTrace, updateTrace } from './trace-table.js';
import {
  appendToTrack,
  deleteEmptiedTrack,
  insertTrack,
  selectPieces,
  selectUnownedTrackKeys,
} from './track-table.js';

const POINTS_PER_PAGE = 1024;
const POINTS_PER_DELETE = 20_000;
const OUTLINE_VERTICES = 48;

/** Stores what the list shows of a trace, so that listing reads no points. */
export const refreshOverview = async (sql, trace) => {
  const pieces = await selectPieces(sql, trace.trackKey, keptRange(trace), ['line']);
  const summary = summaryOfPieces(pieces);
  const line = joinLines(pieces.map((piece) => piece.line));
  return updateTrace(sql, trace, {
    trim: trace.trim,
    trimmedSummary: trace.trim ? summary : null,
    outline: summary
      ? toCoordinates(simplifyLine(line, summary.bounds, OUTLINE_VERTICES).vertices)
      : [],
  });
};

/**
 * The database, and the jobs on it that take many transactions. Those go a page at a time, so a
 * recording's fixes never wait long behind them.
 */
export const createTraceStorage = ({ openDatabase, reportError }) => {
  const database = createDatabase({ openDatabase });
  const changes = createStore(() => ({ topics: [] }));
  const announceChange = (topics) => changes.setState({ topics });

  /** A transaction whose result the screens may be showing. `topics` are from rules/topics.js. */
  const change = async (topics, work) => {
    const result = await database.write(work);
    announceChange(topics);
    return result;
  };

  const eraseTrack = async (trackKey) => {
    let hadPoints = true;
    while (hadPoints) {
      hadPoints = await database.write((sql) =>
        deleteFirstPoints(sql, trackKey, POINTS_PER_DELETE),
      );
    }
    await database.write((sql) => deleteEmptiedTrack(sql, trackKey));
    await database.emptyLog();
  };

  /** A track that belongs to no trace yet. A change of `segment` starts a new one. */
  const beginTrack = () => {
    let inserting = null;
    let segment = null;
    const key = () => (inserting ??= database.write(insertTrack));
    const startsSegment = (point) => {
      const isNew = point.segment !== segment;
      segment = point.segment;
      return isNew;
    };
    return {
      key,
      append: async (points) => {
        const trackKey = await key();
        await database.write((sql) => appendToTrack(sql, trackKey, points, startsSegment));
      },
      // A failure here would hide the one that led to it, and the next launch sweeps up anyway.
      abort: async () => inserting?.then(eraseTrack).catch(reportError),
    };
  };

  async function* readPages(trace, range) {
    const { fromSeq, toSeq } = range ?? wholeRange(trace);
    for (let start = fromSeq; start <= toSeq; start += POINTS_PER_PAGE) {
      const page = { fromSeq: start, toSeq: Math.min(toSeq, start + POINTS_PER_PAGE - 1) };
      yield await database.read((sql) => selectPoints(sql, trace.trackKey, page));
    }
  }

  return {
    ...database,
    changes,
    announceChange,
    change,
    beginTrack,
    eraseTrack,
    readPages,
    eraseTrace: async (trace) => {
      await change(topicsOfTrace(trace.id), (sql) => deleteTrace(sql, trace));
      // The trace is gone whatever happens now, and the next launch sweeps up what is left.
      await eraseTrack(trace.trackKey).catch(reportError);
    },
    /** Erases what a kill left of an import or a deletion. Launch neither waits nor fails for it. */
    sweepUp: async () => {
      const trackKeys = await database.read(selectUnownedTrackKeys);
      for (const trackKey of trackKeys) eraseTrack(trackKey).catch(reportError);
    },
  };
};
