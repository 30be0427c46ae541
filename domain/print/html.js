import {markup} from '../markup.js';
import {labels, printed, terms} from '../wording/index.js';
import {htmlPage} from './htmlPage.js';
import {getSignatureViewBox, SIGNATURE_STROKE} from './signature.js';

const COLUMNS = Object.entries(printed.readingColumns);

const warningsHtml = warnings =>
  warnings.length > 0 &&
  markup`
<div class="caution">${printed.warnings}<ul>${warnings.map(text => markup`<li>${text}</li>`)}</ul></div>`;

const cellHtml = (row, key) =>
  key === 'verdict'
    ? markup`<td class="${row.verdict}">${terms.results[row.verdict]}</td>`
    : markup`<td>${row[key]}</td>`;

const tableHtml = rows => markup`<table>
<tr>${COLUMNS.map(([, name]) => markup`<th scope="col">${name}</th>`)}</tr>
${rows.map(row => markup`<tr>${COLUMNS.map(([key]) => cellHtml(row, key))}</tr>`)}
</table>`;

const readingsHtml = ({title, rows, note, warnings}) => markup`
<section><h2>${title}</h2>${rows.length > 0 && tableHtml(rows)}${note && markup`<p class="muted">${note}</p>`}${warningsHtml(warnings)}</section>`;

const factHtml = ({label, value}) =>
  markup`<tr><th scope="row">${label}</th><td><bdi>${value}</bdi></td></tr>`;

const factsHtml = ({title, rows}) => markup`
<section><h2>${title}</h2><table class="facts">${rows.map(factHtml)}</table></section>`;

const twoColumnsHtml = (left, right) => markup`
<table role="presentation" class="pair"><tr><td>${factsHtml(left)}</td><td>${factsHtml(right)}</td></tr></table>`;

function headHtml(description) {
  const {title, letterhead, number, testDate, result, tone} = description;
  const remarks = [
    description.state,
    description.overridden && printed.byOverride,
  ].filter(Boolean);
  return markup`
<p class="letterhead"><b>${letterhead.name}</b>${letterhead.contact && markup`<br>${letterhead.contact}`}</p>
<table role="presentation"><tr>
<td><h1>${title}</h1><p>${printed.number}: <b>${number}</b> · ${labels.testDate}: <b>${testDate}</b></p></td>
<td class="result ${tone}">${labels.result}: ${terms.results[result]}${remarks.map(text => markup`<small>${text}</small>`)}</td>
</tr></table>`;
}

// Some mail readers leave out SVG, so the line under it says that it is signed.
const signatureHtml = path => markup`
<svg aria-hidden="true" height="100%" viewBox="${getSignatureViewBox(path)}"><path d="${path}" fill="none" stroke="currentColor" stroke-width="${SIGNATURE_STROKE}" stroke-linecap="round" stroke-linejoin="round"/></svg>`;

const certificationHtml = ({statement, signed, signaturePath}) => markup`
<section><h2>${printed.certification}</h2><p>${statement}</p>
<div class="signature">${signaturePath && signatureHtml(signaturePath)}</div>
<p class="signed">${signed ?? printed.signHere}</p></section>`;

/** A page from `describeReport`'s result, under a `message` if any. */
export function reportHtml(description, message) {
  const {title, number, notices, warnings, tables, certification} = description;
  const {place, device, remarks, test, tester} = description.sections;
  return htmlPage({
    title: `${title} ${number}`,
    message,
    body: [
      headHtml(description),
      notices.map(text => markup`<p class="caution">${text}</p>`),
      warningsHtml(warnings),
      twoColumnsHtml(place, device),
      tables.map(readingsHtml),
      factsHtml(remarks),
      twoColumnsHtml(test, tester),
      certification && certificationHtml(certification),
    ],
  });
}
