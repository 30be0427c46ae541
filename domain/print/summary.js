import {markup} from '../markup.js';
import {joinParts} from '../naming.js';
import {labels, printed} from '../wording/index.js';
import {htmlPage} from './htmlPage.js';
import {formatOutcome} from './names.js';

// The body of a mail with several described reports: a line for each.

const HEADINGS = [
  labels.address,
  labels.device,
  labels.testDate,
  printed.number,
  labels.result,
];

const listFacts = ({identity, testDate, number}) => [
  identity.address,
  identity.device,
  testDate,
  number,
];

const describeOutcome = description =>
  joinParts(
    [
      formatOutcome(description),
      description.overridden && printed.byOverride,
      description.identity.corrects &&
        printed.corrects(description.identity.corrects),
    ],
    '. ',
  );

const row = description => markup`
<tr>${listFacts(description).map(text => markup`<td><bdi>${text}</bdi></td>`)}<td class="${description.tone}">${describeOutcome(description)}</td></tr>`;

export function summaryHtml(descriptions, message) {
  const title = printed.summaryTitle(descriptions.length);
  return htmlPage({
    title,
    message,
    body: markup`<h1>${title}</h1><p>${printed.summaryIntro}</p>
<section><table>
<tr>${HEADINGS.map(text => markup`<th scope="col">${text}</th>`)}</tr>${descriptions.map(row)}
</table></section>`,
  });
}

export const summaryText = descriptions =>
  [
    printed.summaryTitle(descriptions.length).toUpperCase(),
    printed.summaryIntro,
    '',
    ...descriptions.map(
      it => `${joinParts(listFacts(it))}: ${describeOutcome(it)}`,
    ),
  ].join('\n');
