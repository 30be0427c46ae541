import countBy from 'lodash/countBy.js';

/** Today's plain-text report in the words of release 0.1.0. */
const toOldWords = text =>
  text
    .replace(/(Held|Opened) at /g, '')
    .replace(/psid/g, 'psi')
    .replace('Service address:', 'Address:')
    .replace(/^Size: (\S+) \((\d+ mm)\)$/m, 'Size: $2 ($1)');

/** The lines that release 0.1.0 printed and that today's text of the same report lacks. */
export function listLostLines(releasedText, text) {
  const counts = countBy(toOldWords(text).split('\n'));
  return Object.entries(countBy(releasedText.split('\n')))
    .filter(([line, count]) => count > (counts[line] ?? 0))
    .map(([line]) => line);
}
