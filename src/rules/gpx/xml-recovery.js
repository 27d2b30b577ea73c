import { MAX_HELD_XML_CHARACTERS } from '@treadline/contract/xml-limits.js';
import { AppError } from '../app-error.js';
import { createXmlWalker } from './xml-walker.js';

/** The elements at which reading can take up again, each with those that must be around it. */
const PARENTS_OF = {
  gpx: [],
  wpt: ['gpx'],
  trk: ['gpx'],
  trkseg: ['gpx', 'trk'],
  trkpt: ['gpx', 'trk', 'trkseg'],
};
const KNOWN_TAG = new RegExp(`<([\\w.-]{1,32}:)?(${Object.keys(PARENTS_OF).join('|')})[\\s>]`);
const ROOT_TAG = /<([\w.-]{1,32}:)?(gpx)[\s>]/;
const ROOT_END = /<\/([\w.-]{1,32}:)?gpx>/;
const LONGEST_TAG_START = 48;

/** A file that has shown no `<gpx>` after this many characters of junk is something else. */
const MAX_JUNK_BEFORE_ROOT = 20_000;
/** These two keep the work on a ruined file in proportion. */
const MAX_RESTARTS = 10_000;
const MAX_REREAD_CHARACTERS = 2 * MAX_HELD_XML_CHARACTERS;

const countLineBreaks = (text) => text.split('\n').length - 1;

/**
 * Walks all that is well formed in a file. At an error, or the end of a document, it passes over
 * the text up to the next element that it knows. So padding, a garbled point or a second document
 * costs only itself. `end` gives `{ isCutOff, damagedLine }`, the latter null for an intact file.
 */
export const createRecoveringWalker = (root) => {
  /** Null while text is being passed over. */
  let walker = createXmlWalker(root);
  let unread = '';
  let linesBefore = 0;
  let length = 0;
  let isBlank = true;
  let hasRoot = false;
  let isComplete = false;
  let brokenLine = null;
  let damagedLine = null;
  let restartCount = 0;
  let rereadLength = 0;

  const line = () => linesBefore + walker.line();

  const noRoot = () =>
    restartCount > 0
      ? new AppError('files.import.malformed', { line: 1 })
      : new AppError('files.import.notGpx');

  const abandonWalker = () => {
    if (walker.hasReadTag) {
      hasRoot = true;
      isComplete = walker.isComplete;
      brokenLine = isComplete ? null : line();
    }
    linesBefore = line() - 1;
    // If the tag that it began with is at fault, the search must not find that again.
    unread = walker.textSinceTag.slice(walker.hasReadTag || restartCount === 0 ? 0 : 1);
    walker = null;
  };

  const walk = (text) => {
    walker.write(text);
    // A break with nothing after it is where the file was cut off.
    if (walker.hasReadTag) damagedLine ??= brokenLine;
    if (walker.isStopped) abandonWalker();
  };

  const passOver = (count) => {
    linesBefore += countLineBreaks(unread.slice(0, count));
    unread = unread.slice(count);
  };

  const restartAt = ([, prefix = '', name]) => {
    restartCount += 1;
    if (restartCount > MAX_RESTARTS || rereadLength > MAX_REREAD_CHARACTERS) {
      throw new AppError('files.import.malformed', { line: damagedLine ?? brokenLine ?? 1 });
    }
    const openNames = PARENTS_OF[name].map((parent) => prefix + parent);
    walker = createXmlWalker(root, openNames);
    walk(unread);
  };

  const recover = () => {
    while (walker === null) {
      const match = (hasRoot ? KNOWN_TAG : ROOT_TAG).exec(unread);
      if (match === null) break;
      passOver(match.index);
      restartAt(match);
    }
    if (walker !== null) return;
    if (!hasRoot && length > MAX_JUNK_BEFORE_ROOT) throw noRoot();
    isComplete ||= ROOT_END.test(unread);
    passOver(Math.max(0, unread.length - LONGEST_TAG_START));
  };

  /** A bare & or an unclosed comment raises no error: it swallows the elements that follow. */
  const rereadSwallowed = () => {
    rereadLength += walker.textSinceTag.length;
    abandonWalker();
    recover();
  };

  const write = (text) => {
    length += text.length;
    isBlank &&= text.trim() === '';
    if (walker === null) unread += text;
    else walk(text);
    recover();
    while (walker?.holdsTooMuch()) {
      if (!KNOWN_TAG.test(walker.textSinceTag)) {
        throw new AppError('files.import.tooLong', {
          line: line(),
          limit: MAX_HELD_XML_CHARACTERS,
        });
      }
      rereadSwallowed();
    }
  };

  const end = () => {
    if (isBlank) throw new AppError('files.import.empty');
    while (walker !== null) rereadSwallowed();
    if (!hasRoot) throw noRoot();
    return { isCutOff: !isComplete, damagedLine: damagedLine ?? (isComplete ? brokenLine : null) };
  };

  return { write, end, line };
};
