import {tidyText} from './characters.js';

/**
 * Breaks text into lines no wider than `width`, by `measure(text)`. It breaks
 * at spaces, and within a word only where the word is wider than a line.
 */
export function wrapText(text, width, measure) {
  const lines = [];
  for (const paragraph of tidyText(text).split('\n')) {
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
