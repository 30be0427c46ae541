import {matchColumns} from '../columns/match.js';

const FEWEST_HEADINGS = 3;
const MOST_HEADINGS = 300;

/**
 * The `{index, score}` of the row with the most known headings; among equals,
 * the first. The score is 0 if no row could be headings.
 */
export function findHeadings(rows) {
  let best = {score: 0};
  rows.forEach((cells, index) => {
    const filled = cells.filter(cell => cell?.trim()).slice(0, MOST_HEADINGS);
    // A row with too few cells to beat the best need not be matched.
    if (filled.length >= Math.max(FEWEST_HEADINGS, best.score)) {
      const score = 1 + Object.keys(matchColumns(filled)).length;
      best = score > best.score ? {index, score} : best;
    }
  });
  return best;
}
