import { SaxesParser } from 'saxes';
import { AppError } from '../app-error.js';
import { MAX_CHARACTERS_BETWEEN_TAGS, MAX_DEPTH } from './limits.js';

const ROOT_NAME = /^([^:]+:)?gpx$/;
const CLOSES_ROOT = /<\/([^<>:]+:)?gpx\s*>\s*$/;
const TAIL_LENGTH = 200;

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

/**
 * Walks a `<gpx>` document as its text arrives, and refuses one that is malformed or cut off.
 *
 * @param root What to do at each element: `{ open(attributes), text(content), close(), children }`,
 *   where `children` holds the same for each name. Other elements are skipped, with all inside.
 */
export const createXmlWalker = (root) => {
  const parser = new SaxesParser();
  const ancestors = [];
  let node = IGNORED;
  let content = '';
  let tagLine = 0;
  let sawTag = false;
  let charactersSinceTag = 0;
  let tail = '';

  const malformed = (line) => new AppError('files.import.malformed', { line });

  const openRoot = (name) => {
    const match = ROOT_NAME.exec(name);
    if (!match) throw new AppError('files.import.notGpx');
    return compile(root, match[1] ?? '');
  };

  const collect = (text) => {
    if (node.text !== null) content += text;
  };

  parser.on('opentag', (tag) => {
    const depth = ancestors.push(node);
    if (depth > MAX_DEPTH) throw malformed(parser.line);
    node = depth === 1 ? openRoot(tag.name) : (node.byName.get(tag.name) ?? IGNORED);
    tagLine = parser.line;
    sawTag = true;
    if (node.open !== null) node.open(tag.attributes);
  });
  parser.on('closetag', () => {
    if (node.text !== null) {
      node.text(content.trim());
      content = '';
    } else if (node.close !== null) node.close();
    node = ancestors.pop();
  });
  parser.on('text', collect);
  parser.on('cdata', collect);
  parser.on('error', () => {
    throw tagLine === 0 ? new AppError('files.import.notGpx') : malformed(parser.line);
  });

  const write = (piece) => {
    // Strict XML allows nothing before its declaration, yet some exporters indent it.
    const text = tail === '' ? piece.trimStart() : piece;
    sawTag = false;
    parser.write(text);
    tail = (tail + text.slice(-TAIL_LENGTH)).slice(-TAIL_LENGTH);
    charactersSinceTag = sawTag ? 0 : charactersSinceTag + piece.length;
    if (Math.max(charactersSinceTag, content.length) > MAX_CHARACTERS_BETWEEN_TAGS) {
      throw tagLine === 0 ? new AppError('files.import.notGpx') : malformed(tagLine);
    }
  };

  const end = () => {
    if (tail === '') throw new AppError('files.import.empty');
    parser.on('error', () => {
      // A bare & or an unclosed quote swallows the rest of a file that is all there.
      throw CLOSES_ROOT.test(tail) ? malformed(tagLine || 1) : new AppError('files.import.cutOff');
    });
    parser.close();
  };

  return { write, end, line: () => tagLine };
};
