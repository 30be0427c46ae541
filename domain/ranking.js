import uniq from 'lodash/uniq.js';
import {toAddressKey} from './keys.js';
import {MAX_SEARCH_WORDS, toSearchKey, toSearchText} from './search.js';

const toPhrase = text => ` ${toAddressKey(text)} `;

/** A record's `searchText`, and the `phrases` that it is ranked by, which keep their spaces. */
export const toSearchColumns = values => ({
  searchText: toSearchText(values),
  phrases: values.filter(Boolean).map(toPhrase).join(''),
});

/** A search's whole words and pairs of words. The more a record's `phrases` have, the better it fits. */
export function listPhrases(text) {
  const words = toAddressKey(text).split(' ', MAX_SEARCH_WORDS);
  const pairs = words.slice(1).map((word, place) => `${words[place]} ${word}`);
  return uniq(
    [...words, ...pairs, toSearchKey(text)].filter(Boolean).map(toPhrase),
  );
}
