import {
  createHeldXmlCounter,
  MAX_HELD_XML_CHARACTERS,
  MAX_XML_DEPTH,
} from '@treadline/contract/xml-limits.js';
import { SaxesParser } from 'saxes';
import { AppError } from '../app-error.js';

const ROOT_NAME = /^([^:]+:)?gpx$/;

/** Thrown through the parser, which has no other way to stop in the middle of a piece. */
const STOP = Symbol('stop');

const stop = () => {
  throw STOP;
};

/** GPX elements may carry the root's prefix. Under any other, the same name is a vendor's own. */
const compile = ({ open = null, text = null, close = null, children = {} }, prefix) => {
  const byName = new Map();
  for (const [name, child] of Object.entries(children)) {
    const node = compile(child, prefix);
    byName.set(name, node).set(prefix + name, node);
  }
  return { open, text, close, byName };
};

const IGNORED = compile({});

/** After an element that was never closed, every later point would pass for part of it. */
const isMisplacedPoint = ({ name, attributes }) =>
  name === 'trkpt' && 'lat' in attributes && 'lon' in attributes;

/**
 * Walks a `<gpx>` document as its text arrives, up to its end or its first error.
 *
 * @param root What to do at each element: `{ open(attributes), text(content), close(), children }`,
 *   where `children` holds the same for each name. Other elements are skipped, with all inside.
 * @param openNames For text that starts in mid-document, the elements around it, outermost first.
 */
export const createXmlWalker = (root, openNames = []) => {
  const parser = new SaxesParser();
  const held = createHeldXmlCounter();
  const ancestors = [];
  let depth = 0;
  let node = IGNORED;
  let content = '';
  let writtenLength = 0;
  let tagEnd = 0;
  let tagLine = 1;

  const walker = {
    hasReadTag: false,
    isComplete: false,
    isStopped: false,
    /** What came after the last opening tag that was read without fault. */
    textSinceTag: '',
    line: () => tagLine,
  };

  const openRoot = (name) => {
    const match = ROOT_NAME.exec(name);
    if (!match) throw new AppError('files.import.notGpx');
    return compile(root, match[1] ?? '');
  };

  const enter = (name) => {
    ancestors[depth] = node;
    node = depth === 0 ? openRoot(name) : (node.byName.get(name) ?? IGNORED);
    depth += 1;
  };

  for (const name of openNames) {
    enter(name);
    parser.write(`<${name}>`);
    writtenLength += name.length + '<>'.length;
    tagEnd = writtenLength;
  }

  const collect = (text) => {
    if (node.text !== null) content += text;
  };

  parser.on('opentag', (tag) => {
    enter(tag.name);
    if (node === IGNORED) {
      if (isMisplacedPoint(tag)) stop();
      if (depth > MAX_XML_DEPTH)
        throw new AppError('files.import.tooDeep', { limit: MAX_XML_DEPTH });
    }
    tagEnd = parser.position;
    tagLine = parser.line;
    held.noteOpenTag(depth, tagEnd);
    if (node.open !== null) node.open(tag.attributes);
  });
  parser.on('closetag', () => {
    if (node.text !== null) {
      node.text(content);
      content = '';
    } else if (node.close !== null) node.close();
    depth -= 1;
    node = ancestors[depth];
    if (depth === 0) {
      walker.isComplete = true;
      stop();
    }
  });
  parser.on('text', collect);
  parser.on('cdata', collect);
  parser.on('error', stop);

  walker.write = (text) => {
    try {
      parser.write(text);
    } catch (error) {
      if (error !== STOP) throw error;
      walker.isStopped = true;
    }
    if (tagEnd > writtenLength) {
      walker.hasReadTag = true;
      walker.textSinceTag = text.slice(tagEnd - writtenLength);
    } else walker.textSinceTag += text;
    writtenLength += text.length;
  };

  walker.holdsTooMuch = () =>
    held.isOverLimit(depth, writtenLength) || content.length > MAX_HELD_XML_CHARACTERS;

  return walker;
};
