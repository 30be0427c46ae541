import {utf8toString} from '@exodus/bytes/utf8.js';
import {unzipSync} from 'fflate';
import mapKeys from 'lodash/mapKeys.js';
import {Parser} from 'saxen';
import {yieldToUi} from '../../slices.js';
import {words} from '../wording.js';
import {FileError} from './limits.js';

const MAX_UNPACKED_MB = 200;
const MAX_TAGS = 12_000_000;
const MAX_DEPTH = 50;
const MAX_BYTES_BETWEEN_TAGS = 1_000_000;

const PIECE = 200_000;
const TAG_START = '<'.charCodeAt(0);

export const isTrue = text => text === '1' || text === 'true';

const withoutPrefix = name => name.slice(name.indexOf(':') + 1);

// The parser would cut a character reference to 16 bits.
const decodeWide = raw =>
  raw.includes('&#')
    ? raw.replace(/&#(x[1-9a-f][\da-f]{4}|[1-9]\d{4,5});/gi, (_, code) =>
        String.fromCodePoint(Number(`0${code}`)),
      )
    : raw;

function unpack(bytes) {
  let size = 0;
  function filter({name, originalSize}) {
    const wanted = /\.(xml|rels)$/i.test(name);
    size += wanted ? originalSize : 0;
    if (size > MAX_UNPACKED_MB * 1e6) {
      throw new FileError(words.file.tooLarge(MAX_UNPACKED_MB));
    }
    return wanted;
  }
  // Case does not count in a part's name.
  return mapKeys(unzipSync(bytes, {filter}), (_, name) => name.toLowerCase());
}

/**
 * Opens a zip archive of XML parts. `readPart(path, handlers)` streams one, and
 * calls `open(name, getAttribute, parent)`, `text(text, name)` and `close(name)`
 * with names that have no prefix. It resolves with whether there is such a part.
 */
export function openXmlArchive(bytes) {
  const parts = unpack(bytes);
  let tags = 0;

  function createParser({open, text, close}) {
    const names = [];
    const parser = new Parser();
    parser.on('openTag', (tag, getAttributes, decode) => {
      const name = withoutPrefix(tag);
      const parent = names[names.length - 1];
      tags += 1;
      if (names.push(name) > MAX_DEPTH || tags > MAX_TAGS) {
        throw new Error(words.file.tooComplex);
      }
      function getAttribute(wanted) {
        const attributes = getAttributes() || {};
        for (const key in attributes) {
          if (withoutPrefix(key) === wanted) {
            return decode(attributes[key]);
          }
        }
      }
      open?.(name, getAttribute, parent);
    });
    parser.on('text', (raw, decode) =>
      text?.(decode(decodeWide(raw)), names[names.length - 1]),
    );
    parser.on('cdata', raw => text?.(raw, names[names.length - 1]));
    parser.on('closeTag', () => {
      const name = names.pop();
      close?.(name);
    });
    return parser;
  }

  return async function readPart(path, handlers) {
    const name = path?.toLowerCase();
    const part = parts[name];
    // Each part is read once, however often it is named.
    delete parts[name];
    if (!part) {
      return false;
    }
    const parser = createParser(handlers);
    let lastTagAt = 0;
    for (let start = 0, end = 0; start < part.length; start = end) {
      // A piece ends before a tag, and so never inside a character.
      const next = part.indexOf(TAG_START, start + PIECE);
      end = next < 0 ? part.length : next;
      if (end - lastTagAt > MAX_BYTES_BETWEEN_TAGS) {
        throw new Error(words.file.tooComplex);
      }
      const tagsBefore = tags;
      parser.write(
        utf8toString(part.subarray(start, end)).replace(/^\uFEFF/, ''),
      );
      lastTagAt = tags > tagsBefore ? end : lastTagAt;
      if (next >= 0) {
        await yieldToUi();
      }
    }
    parser.end();
    return true;
  };
}
