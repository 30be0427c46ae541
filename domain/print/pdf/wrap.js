import {measureText} from './font.js';

/** Joins accents to their letters, and leaves out what would draw nothing in any font. */
export const normalizeText = text =>
  text
    .normalize()
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[^\S\n]/g, ' ')
    .replace(/\n\s+\n/g, '\n\n');

/**
 * Breaks text into lines no wider than `width`. It breaks at spaces,
 * and within a word only where the word is wider than a line.
 */
export function wrapText(text, width, style) {
  const measure = part => measureText(part, style);
  const lines = [];
  for (const paragraph of normalizeText(text).split('\n')) {
    let line = '';
    let used = 0;
    const add = piece => {
      if (line && used + measure(piece.trimEnd()) > width) {
        lines.push(line.trimEnd());
        line = '';
        used = 0;
      }
      line += piece;
      used += measure(piece);
    };
    for (const word of paragraph.match(/\S+ ?/g) ?? []) {
      (measure(word.trimEnd()) > width ? [...word] : [word]).forEach(add);
    }
    lines.push(line.trimEnd());
  }
  return lines;
}
