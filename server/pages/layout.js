import {markup} from '../../domain/markup.js';
import {PALETTE} from '../../domain/palette.js';
import {PRODUCT} from '../wording.js';
import {pages, privacySections} from './wording.js';

const {action, fail, ground, ink, line, muted, outline, surface} = PALETTE;

const STYLE = markup`
@font-face { font-family: Poppins; src: url(/assets/Poppins-Regular.ttf); font-display: swap }
@font-face { font-family: Poppins; font-weight: 600; src: url(/assets/Poppins-SemiBold.ttf); font-display: swap }
* { box-sizing: border-box }
body { margin: 0; padding: 24px 16px; background: ${ground}; color: ${ink}; font: 1rem/1.5 Poppins, sans-serif }
main { max-width: 420px; margin: 0 auto }
header { display: flex; gap: 12px; align-items: center; margin-bottom: 20px; font-size: 1.125rem; font-weight: 600 }
section { padding: 16px; border: 1px solid ${line}; border-radius: 8px; background: ${surface}; box-shadow: 0 1px 2px ${ink}0F }
h1 { margin: 0; padding-bottom: 12px; border-bottom: 1px solid ${line}; font-size: 1.375rem; font-weight: 600 }
h2 { margin: 20px 0 -12px; font-size: 1rem; font-weight: 600 }
p { overflow-wrap: anywhere }
label { display: block; margin: 16px 0 4px; color: ${muted} }
input, button { width: 100%; min-height: 52px; padding: 0 12px; border-radius: 8px; font: inherit }
input { border: 1px solid ${outline}; color: inherit }
input[aria-invalid=true] { border: 2px solid ${fail} }
button { margin-top: 20px; border: 0; background: ${action}; color: ${surface}; font-weight: 600; cursor: pointer }
button:active { opacity: .7 }
small { display: block; margin-top: 4px; color: ${muted}; font-size: .875rem }
[role=alert] { color: ${fail}; font-weight: 600 }
nav { display: flex; flex-wrap: wrap; justify-content: space-between; margin-top: 8px }
a { padding: 12px 4px; color: inherit; font-weight: 600 }
`;

const layout = (title, content, links) =>
  String(markup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="only light">
<title>${title} · ${PRODUCT}</title>
<link rel="icon" href="/assets/icon.svg">
<style>${STYLE}</style>
</head>
<body><main>
<header><img src="/assets/icon.svg" alt="" width="40" height="40">${PRODUCT}</header>
<section><h1>${title}</h1>${content}</section>
<nav>${links.map(([text, href]) => markup`<a href="${href}">${text}</a>`)}</nav>
</main></body>
</html>
`);

const OPEN_APP = [pages.openApp, '/'];

export const messagePage = ({title, text, links = []}) =>
  layout(title, markup`<p>${text}</p>`, [...links, OPEN_APP]);

export const privacyPage = contact =>
  layout(
    pages.privacy,
    Object.entries(privacySections(contact)).map(
      ([heading, text]) => markup`<h2>${heading}</h2><p>${text}</p>`,
    ),
    [[pages.deleteAccount, '/delete-account'], OPEN_APP],
  );

function input({name, label, type, autocomplete, hint}, value, error) {
  const note = error
    ? markup`<small id="${name}-note" role="alert">${error}</small>`
    : markup`<small id="${name}-note">${hint}</small>`;
  return markup`
<label for="${name}">${label}</label>
<input id="${name}" name="${name}" type="${type}" autocomplete="${autocomplete}" value="${type === 'password' ? '' : value}" autocapitalize="none" required aria-invalid="${String(Boolean(error))}" aria-describedby="${name}-note">
${note}`;
}

/** `problems` are by field name; the one under `form` belongs to no field. */
export function formPage(form, {text, values, problems = {}, links}) {
  const inputs = form.inputs.map(each =>
    input(each, values[each.name], problems[each.name]),
  );
  // With no action, a form posts to its own address, query included.
  const content = markup`<form method="post">
${text && markup`<p>${text}</p>`}
${problems.form && markup`<p role="alert">${problems.form}</p>`}
${inputs}
<button>${form.action ?? form.title}</button>
</form>`;
  return layout(form.title, content, [...links, [pages.privacy, '/privacy']]);
}
