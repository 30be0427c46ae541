import {execFileSync} from 'node:child_process';
import {inflateSync} from 'node:zlib';

const PDFTOTEXT = process.env.PDFTOTEXT_PATH || 'pdftotext';

const runPoppler = (bytes, mode) =>
  execFileSync(PDFTOTEXT, [mode, '-enc', 'UTF-8', '-', '-'], {
    input: bytes,
    encoding: 'utf8',
  });

/** Each page's text as poppler reads it, in drawing order and on one line. */
export const readPdfPages = bytes =>
  runPoppler(bytes, '-raw')
    .split('\f')
    .slice(0, -1)
    .map(page => page.replace(/\s+/g, ' ').trim());

export const readPdfText = bytes => readPdfPages(bytes).join(' ');

const readNumbers = tag =>
  Object.fromEntries(
    [...tag.matchAll(/(\w+)="(-?[\d.]+)"/g)].map(([, name, value]) => [
      name,
      Number(value),
    ]),
  );

/** Each page's `width` and `height`, and the box around each of its `words`. */
export const readPdfLayout = bytes =>
  runPoppler(bytes, '-bbox')
    .split('<page')
    .slice(1)
    .map(page => ({
      ...readNumbers(page.slice(0, page.indexOf('>'))),
      words: [...page.matchAll(/<word([^>]*)>([^<]*)/g)].map(
        ([, tag, text]) => ({...readNumbers(tag), text}),
      ),
    }));

/** A PDF’s packed streams, which hold its drawing commands. */
export const readPdfContent = bytes =>
  [
    ...Buffer.from(bytes)
      .toString('latin1')
      .matchAll(/FlateDecode\n>>\nstream\n(.*?)\nendstream/gs),
  ]
    .map(([, packed]) => inflateSync(Buffer.from(packed, 'latin1')))
    .join('\n');
