import maxBy from 'lodash/maxBy.js';
import {matchColumns} from '../columns/match.js';

const FEWEST_HEADINGS = 3;
const MOST_HEADINGS = 300;

/**
 * The `{index, score}` of the row with the most known headings; among equals,
 * the first. The score is 0 if no row could be headings.
 */
export function findHeadings(rows) {
  const scored = rows.map((cells, index) => {
    const filled = cells.filter(cell => cell?.trim()).slice(0, MOST_HEADINGS);
    const score =
      filled.length < FEWEST_HEADINGS
        ? 0
        : 1 + Object.keys(matchColumns(filled)).length;
    return {index, score};
  });
  return maxBy(scored, 'score') ?? {score: 0};
}
