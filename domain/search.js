import deburr from 'lodash/deburr.js';
import {toLocalDigits} from './phoneNumbers.js';

const withoutAccents = text =>
  /[^ -~]/.test(text) ? deburr(text.normalize('NFKD')) : text;

/** Text as it is compared and sorted: no case, accents or extra spaces. */
export const fold = text =>
  withoutAccents(text).toLowerCase().replace(/\s+/g, ' ').trim();

const PUNCTUATION = /[ -/:-@[-`{-~¡-¿ʹ-ʿ\u2000-\u206f\u2212、。]/g;

/** Letters and digits alone, so that "O’Brien" is "obrien" and "H-20 179" is "h20179". */
export const toSearchKey = text => fold(text).replace(PUNCTUATION, '');

/** The text that a record is found by. No word of a search matches across two values. */
export const toSearchText = values =>
  values.filter(Boolean).map(toSearchKey).join(' ');

/** A local or a whole phone number. Eight digits and a dash start a report number. */
export const isPhoneNumber = text =>
  /^\d{3}[ .-]\d{4}$/.test(text.trim()) ||
  (/^\d{10,15}$/.test(toSearchKey(text)) && !/\d{8}-/.test(text));

// "Smith and Sons" may be stored with "&", and "Elm Road" as "Elm Rd".
const SPELLED_TWO_WAYS = new Set(
  `and street st road rd avenue ave drive dr lane ln court ct place pl
  boulevard blvd highway hwy parkway pkwy terrace tce crescent cres`.split(
    /\s+/,
  ),
);

/** The words of a search, each of which has to be somewhere in a search text. */
export function splitSearch(text) {
  if (isPhoneNumber(text)) {
    return [toLocalDigits(text)];
  }
  const words = text
    .split(/[\s,;]/)
    .map(toSearchKey)
    .filter(Boolean);
  return words.filter(
    (word, place) => place === 0 || !SPELLED_TWO_WAYS.has(word),
  );
}

/** Whether a word of a search could be a report number, its start or its second half. */
export const mayBeReportNumber = word =>
  /^(\d{8}[\da-f]{0,8}|[\da-f]{8})$/.test(word);

const COMPANY_WORDS =
  /\b(the|and|inc|incorporated|llc|ltd|limited|pty|co|company|corp|corporation)\b/g;

/** Equal for names that differ only in case, punctuation or words like "Ltd". */
export const toNameKey = name =>
  toSearchKey(fold(name).replace(/[.'’]/g, '').replace(COMPANY_WORDS, ''));
