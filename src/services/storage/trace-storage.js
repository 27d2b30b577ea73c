import { topicsOfErasure } from '../../rules/topics.js';
import { summaryOfPieces } from '../../rules/track/blocks.js';
import { joinLines, simplifyLine, toCoordinates } from '../../rules/track/line.js';
import { keptRanges, wholeRange } from '../../rules/track/ranges.js';
import { createAttachments } from './attachments.js';
import { createChanges } from './changes.js';
import { createDatabase } from './database.js';
import { packSomeOldPoints } from './old-point-table.js';
import { selectPoints } from './point-table.js';
import { deleteTrace, selectTrace, updateTrace } from './trace-table.js';
import {
  TrackNotPacked,
  appendToTrack,
  deleteSomeOfTrack,
  insertTrack,
  selectPieces,
  selectUnownedTrackKeys,
  selectUnpackedTrackKeys,
} from './track-table.js';

const POINTS_PER_PAGE = 1024;
const OUTLINE_VERTICES = 48;

/** One kept range's part of the outline, which has vertices in proportion to its points. */
const outlineOf = (pieces, keptPointCount) => {
  const { bounds, pointCount } = summaryOfPieces(pieces);
  const vertexCount = Math.max(2, Math.round((OUTLINE_VERTICES * pointCount) / keptPointCount));
  const line = joinLines(pieces.map((piece) => piece.line));
  return toCoordinates(simplifyLine(line, bounds, vertexCount).vertices);
};

/** Stores what the list shows of a trace, so that listing reads no points. */
export const refreshOverview = async (sql, trace) => {
  const piecesByRange = [];
  for (const range of keptRanges(trace)) {
    piecesByRange.push(await selectPieces(sql, trace.trackKey, range, ['line']));
  }
  const summary = summaryOfPieces(piecesByRange.flat());
  return updateTrace(sql, trace, {
    trim: trace.trim,
    trimmedSummary: trace.trim ? summary : null,
    outline: piecesByRange.flatMap((pieces) => outlineOf(pieces, summary.pointCount)),
  });
};

const repeatUntilDone = async (step) => {
  let isDone = false;
  while (!isDone) isDone = await step();
};

/**
 * The database, and the jobs on it that take many transactions. Those go a page at a time, so a
 * recording's fixes never wait long behind them.
 */
export const createTraceStorage = ({
  openDatabase,
  diskReserve,
  attachmentFiles,
  randomUUID,
  reportError,
}) => {
  const database = createDatabase({ openDatabase, diskReserve });
  const attachments = createAttachments({ database, attachmentFiles, randomUUID, reportError });
  const { changes, announceChange, inBulk } = createChanges();

  const packTrack = (trackKey) =>
    repeatUntilDone(() => database.erase((sql) => packSomeOldPoints(sql, trackKey)));

  /** A track that is needed before its turn to be packed is packed at once. */
  const packingFirst = (access) => {
    const attempt = (work) =>
      access(work).catch(async (error) => {
        if (!(error instanceof TrackNotPacked)) throw error;
        await packTrack(error.trackKey);
        return attempt(work);
      });
    return attempt;
  };
  const [read, write, erase] = [database.read, database.write, database.erase].map(packingFirst);

  const announcing = (access) => async (topics, work) => {
    const result = await access(work);
    announceChange(topics);
    return result;
  };
  /** A transaction whose result the screens may be showing. `topics` are from rules/topics.js. */
  const change = announcing(write);
  /** The same for one that deletes, which works on a full disk. Empty the log afterwards. */
  const remove = announcing(erase);

  /** Finishes an erasure: the files of erased markers go, and then the log's copies of the rows. */
  const emptyLog = () => attachments.deleteLoose().then(() => database.emptyLog());

  const eraseTrack = async (trackKey) => {
    await repeatUntilDone(() => erase((sql) => deleteSomeOfTrack(sql, trackKey)));
    await emptyLog();
  };

  const tidyUp = async (unownedTrackKeys) => {
    await database.setRoomAside().catch(reportError);
    for (const trackKey of unownedTrackKeys) await eraseTrack(trackKey).catch(reportError);
    for (const trackKey of await read(selectUnpackedTrackKeys)) {
      await packTrack(trackKey).catch(reportError);
    }
    await database.removeStaleCopies();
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
      yield await read((sql) => selectPoints(sql, trace.trackKey, page));
    }
  }

  return {
    read,
    write,
    attachments,
    emptyLog,
    removeStaleCopies: database.removeStaleCopies,
    changes,
    announceChange,
    inBulk,
    change,
    remove,
    beginTrack,
    eraseTrack,
    readPages,
    eraseTrace: async (reference) => {
      const trace = await remove(topicsOfErasure(reference.id), async (sql) => {
        // An erasure may have given it another track since the caller read it.
        const current = await selectTrace(sql, reference);
        await deleteTrace(sql, reference);
        return current;
      });
      // The trace is gone whatever happens now, and the next launch sweeps up what is left.
      if (trace) await eraseTrack(trace.trackKey).then(database.makeShrinkable).catch(reportError);
    },
    /**
     * Erases what a kill left of an import or a deletion, and packs what the first release stored.
     * Launch neither waits nor fails for it.
     */
    sweepUp: async () => {
      tidyUp(await read(selectUnownedTrackKeys)).catch(reportError);
    },
  };
};
