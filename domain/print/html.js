import {markup} from '../markup.js';
import {labels, printed, terms} from '../wording/index.js';

// Sized for the smaller of A4 and Letter each way, and plain enough for mail.
const STYLE = markup`
@page { margin: 12mm }
body { margin: 0 auto; max-width: 186mm; font: 9pt/1.3 Helvetica, Arial, sans-serif; color: #021526; overflow-wrap: anywhere }
h1 { margin: 0; font-size: 15pt }
h2 { margin: 9pt 0 3pt; padding-bottom: 2pt; border-bottom: 1.5pt solid #F2522E; font-size: 10.5pt }
p, ul { margin: 3pt 0 }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
th, td { padding: 1.5pt 6pt 1.5pt 0; text-align: left; vertical-align: top }
th { color: #484848; font-weight: normal }
section { break-inside: avoid }
section tr { border-bottom: .5pt solid #E0E0E0 }
.facts th { width: 34mm }
.facts td { white-space: pre-line }
.pair > tbody > tr > td + td { padding: 1.5pt 0 1.5pt 6pt }
.result { width: 52mm; text-align: right; font-size: 15pt; font-weight: bold }
.result small { display: block; font-size: 9.5pt }
.pass { color: #2E7D32; font-weight: bold }
.fail { color: #D80001; font-weight: bold }
.caution { margin-top: 6pt; padding: 3pt 8pt; border: 1pt solid #8A5300; background: #FFF3E0; color: #8A5300; font-weight: bold }
.message { margin-bottom: 12pt; padding-bottom: 12pt; border-bottom: .5pt solid #E0E0E0; font-size: 11pt; white-space: pre-line }
.caution ul { padding-left: 12pt; columns: 60mm 2 }
.statement { margin-top: 10pt }
@media screen { body { padding: 12px } }
@media screen and (max-width: 560px) { .pair > tbody > tr > td { display: block; padding: 0 !important } .result { width: 40% } }
`;

const COLUMNS = Object.entries(printed.columns);

const cell = (row, key) =>
  key === 'verdict'
    ? markup`<td class="${row.verdict}">${terms.results[row.verdict]}</td>`
    : markup`<td>${row[key]}</td>`;

const readings = ({title, rows}) => markup`
<section><h2>${title}</h2><table>
<tr>${COLUMNS.map(([, name]) => markup`<th scope="col">${name}</th>`)}</tr>
${rows.map(row => markup`<tr>${COLUMNS.map(([key]) => cell(row, key))}</tr>`)}
</table></section>`;

const fact = ({label, value}) =>
  markup`<tr><th scope="row">${label}</th><td><bdi>${value}</bdi></td></tr>`;

const facts = ({title, rows}) => markup`
<section><h2>${title}</h2><table class="facts">${rows.map(fact)}</table></section>`;

const pair = (left, right) => markup`
<table role="presentation" class="pair"><tr><td>${facts(left)}</td><td>${facts(right)}</td></tr></table>`;

const warningList = warnings => markup`
<div class="caution">${printed.warnings}<ul>${warnings.map(text => markup`<li>${text}</li>`)}</ul></div>`;

/** A whole page from `describeReport`'s result, under a `message` if any. It loads nothing. */
export function reportHtml(description, message) {
  const {title, number, result, replaced, warnings} = description;
  const [test, remarks, place, device, tester] = description.sections;
  return String(markup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} ${number}</title>
<style>${STYLE}</style>
</head>
<body>
${message && markup`<p class="message">${message}</p>`}
<table role="presentation"><tr>
<td><h1>${title}</h1><p>${printed.number}: <b>${number}</b> · ${labels.testDate}: <b>${description.testDate}</b></p></td>
<td class="result ${result}">${labels.result}: ${terms.results[result]}${description.overridden && markup`<small>${printed.byOverride}</small>`}</td>
</tr></table>
${replaced && markup`<p class="caution">${replaced}</p>`}
${warnings.length > 0 && warningList(warnings)}
${pair(place, device)}
${description.tables.map(readings)}
${facts(remarks)}
${pair(test, tester)}
<p class="statement">${description.statement}</p>
</body>
</html>
`);
}
