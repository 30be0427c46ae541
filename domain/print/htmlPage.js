import {markup} from '../markup.js';
import {PRINT_COLORS} from './colors.js';

const {ink, muted, rule, accent, pass, fail, caution, cautionGround} =
  PRINT_COLORS;

// Plain enough for mail readers.
const STYLE = markup`
@page { margin: 12mm }
body { margin: 0 auto; max-width: 186mm; font: 9pt/1.3 Helvetica, Arial, sans-serif; color: ${ink}; overflow-wrap: anywhere }
h1 { margin: 0; font-size: 15pt }
h2 { margin: 9pt 0 3pt; padding-bottom: 2pt; border-bottom: 1.5pt solid ${accent}; font-size: 10.5pt }
p, ul { margin: 3pt 0 }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
th, td { padding: 1.5pt 6pt 1.5pt 0; text-align: left; vertical-align: top }
th { color: ${muted}; font-weight: normal }
section { break-inside: avoid }
section tr { border-bottom: .5pt solid ${rule} }
.letterhead b { font-size: 11pt }
.facts th { width: 34mm }
.facts td { white-space: pre-line }
.pair > tbody > tr > td + td { padding: 1.5pt 0 1.5pt 6pt }
.result { width: 52mm; text-align: right; font-size: 15pt; font-weight: bold }
.result small { display: block; font-size: 9.5pt }
.pass { color: ${pass}; font-weight: bold }
.fail { color: ${fail}; font-weight: bold }
.muted { color: ${muted} }
.caution { margin-top: 6pt; padding: 3pt 8pt; border: 1pt solid ${caution}; background: ${cautionGround}; color: ${caution}; font-weight: bold }
.caution ul { padding-left: 12pt; columns: 60mm 2 }
.message { margin-bottom: 12pt; padding-bottom: 12pt; border-bottom: .5pt solid ${rule}; font-size: 11pt; white-space: pre-line }
.signature { height: 12mm }
.signed { max-width: 90mm; border-top: .5pt solid ${ink}; color: ${muted} }
@media screen { body { padding: 12px } }
@media screen and (max-width: 560px) { .pair > tbody > tr > td { display: block; padding: 0 !important } .result { width: 40% } }
`;

/** A whole page, with its `body` under the tester's `message` if any. It loads nothing. */
export const htmlPage = ({title, message, body}) =>
  String(markup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
</head>
<body>
${message && markup`<p class="message">${message}</p>`}
${body}
</body>
</html>
`);
