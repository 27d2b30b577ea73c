import {
  getBOMEncoding,
  isomorphicDecode,
  normalizeEncoding,
  TextDecoder,
} from '@exodus/bytes/encoding.js';
import { AppError } from '../../rules/app-error.js';

const DECLARATION = /<\?xml[^>]*\sencoding\s*=\s*["']([\w.:-]{1,40})["']/;
const HEAD_BYTES = 1024;

const wrongEncoding = (encoding, cause) =>
  new AppError('files.import.wrongEncoding', { encoding: encoding.toUpperCase() }, { cause });

/** As XML lays down: the byte-order mark, else the declaration, else UTF-8. */
const declaredEncoding = (head) => {
  const marked = getBOMEncoding(head);
  if (marked) return marked;
  // In UTF-16 every letter of the declaration has a zero byte beside it.
  const label = DECLARATION.exec(isomorphicDecode(head).replaceAll('\0', ''))?.[1] ?? 'utf-8';
  const encoding = normalizeEncoding(label);
  if (encoding === null || encoding === 'replacement') {
    throw new AppError('files.import.unknownEncoding', { encoding: label });
  }
  if (!encoding.startsWith('utf-16')) return encoding;
  if (head[0] !== 0 && head[1] !== 0) throw wrongEncoding(label);
  return head[0] === 0 ? 'utf-16be' : 'utf-16le';
};

/**
 * Yields the pieces of a source, each with its `text`. Bytes that are no text, as padding may
 * be, come as U+FFFD, or with `fatal` refuse the file.
 */
export async function* readText(source, { fatal = false } = {}) {
  let decoder = null;
  const decode = (bytes) => {
    decoder ??= new TextDecoder(declaredEncoding(bytes.subarray(0, HEAD_BYTES)), { fatal });
    try {
      return decoder.decode(bytes, { stream: true });
    } catch (cause) {
      throw wrongEncoding(decoder.encoding, cause);
    }
  };
  for await (const piece of source.readBytes()) yield { ...piece, text: decode(piece.bytes) };
}
