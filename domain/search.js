import deburr from 'lodash/deburr.js';
import flatMap from 'lodash/flatMap.js';
import flatten from 'lodash/flatten.js';
import uniq from 'lodash/uniq.js';
import {listSpellings, STREET_TYPES} from './abbreviations.js';
import {toLocalDigits} from './phoneNumbers.js';

const withoutAccents = text =>
  /[^ -~]/.test(text) ? deburr(text.normalize('NFKD')) : text;

/** Text as it is compared and sorted: no case, accents or extra spaces. */
export const fold = text =>
  withoutAccents(text).toLowerCase().replace(/\s+/g, ' ').trim();

const PUNCTUATION = /[ -/:-@[-`{-~¡-¿ʹ-ʿ\u2000-\u206f\u2212、。]/g;

const withoutPunctuation = text => text.replace(PUNCTUATION, '');

/** Letters and digits alone, so that "O’Brien" is "obrien" and "H-20 179" is "h20179". */
export const toSearchKey = text => withoutPunctuation(fold(text));

const splitWords = folded =>
  folded.split(/[ ,;]/).map(withoutPunctuation).filter(Boolean);

/**
 * The text that a record is found by: its values, and the other spellings of their
 * words. No word of a search matches across two values.
 */
export function toSearchText(values) {
  const words = values.filter(Boolean).map(value => splitWords(fold(value)));
  const text = words.map(ofValue => ofValue.join('')).join(' ');
  const spellings = uniq(flatMap(flatten(words), listSpellings));
  return [text, ...spellings.filter(word => !text.includes(word))].join(' ');
}

/** A local or a whole phone number. Eight digits and a dash start a report number. */
export const isPhoneNumber = text =>
  /^\d{3}[ .-]\d{4}$/.test(text.trim()) ||
  (/^(\d{10,15}|0\d{8})$/.test(toSearchKey(text)) && !/\d{8}-/.test(text));

// "Smith and Sons" may be stored with "&", and a caller's "Elm Road" as "Elm Ave".
const OPTIONAL_WORDS = new Set(['and', ...STREET_TYPES]);

export const MAX_SEARCH_WORDS = 8;

/** The words of a search, each of which has to be somewhere in a search text. */
export const splitSearch = text =>
  isPhoneNumber(text)
    ? [toLocalDigits(text)]
    : splitWords(fold(text))
        .filter((word, place) => place === 0 || !OPTIONAL_WORDS.has(word))
        .slice(0, MAX_SEARCH_WORDS);

/** Whether a word of a search could be a report number, its start or its second half. */
export const mayBeReportNumber = word =>
  /^(\d{8}[\da-f]{0,8}|[\da-f]{8})$/.test(word);

const COMPANY_WORDS =
  /\b(the|and|inc|incorporated|llc|ltd|limited|pty|co|company|corp|corporation)\b/g;

/** Equal for names that differ only in case, punctuation or words like "Ltd". */
export const toNameKey = name =>
  toSearchKey(fold(name).replace(/[.'’]/g, '').replace(COMPANY_WORDS, ''));
