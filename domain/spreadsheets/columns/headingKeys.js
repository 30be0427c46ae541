import {fold} from '../../search.js';

const IGNORED_WORDS = new Set(
  'device assembly assy backflow date mm in inch inches of on or the s'.split(
    ' ',
  ),
);

/** Brackets mostly hold a hint, as in "Size (mm)". With one of these words they change the meaning. */
const QUALIFIER =
  /\b(next|due|last|previous|prior|old|former|first|bypass|detector|meter|billing|mailing|site|gauge|tester)\b/;

const BRACKETS = /[([].*?[)\]]/g;

const listWords = text =>
  text
    .replace(/#/g, ' # ')
    .replace(/(\d+)/g, ' $1 ')
    .split(/[^a-z0-9#]+/)
    .map(word => (/^(number|num|no|nr)$/.test(word) ? '#' : word))
    .filter(word => word && !IGNORED_WORDS.has(word));

/**
 * The keys under which a heading is known. Case, punctuation and word order do
 * not count: "Next test date", "NextTest" and "Test Date (Next)" share a key.
 */
export function listHeadingKeys(heading) {
  const text = fold(heading.slice(0, 100).replace(/([a-z])([A-Z])/g, '$1 $2'));
  const hasOnlyHints = text.match(BRACKETS)?.every(it => !QUALIFIER.test(it));
  return (hasOnlyHints ? [text, text.replace(BRACKETS, ' ')] : [text])
    .map(listWords)
    .flatMap(words => [words.join(''), [...words].sort().join('')])
    .filter(Boolean);
}

/**
 * Takes `[names, meaning]` pairs, the surest names first, and gives a function
 * from a heading's keys to its meaning with a `rank`, or to undefined.
 */
export function indexHeadings(pairs) {
  const index = new Map();
  for (const [names, meaning] of pairs) {
    names.forEach((name, rank) =>
      listHeadingKeys(name)
        .filter(key => !index.has(key))
        .forEach(key => index.set(key, {...meaning, rank})),
    );
  }
  return keys => keys.map(key => index.get(key)).find(Boolean);
}
