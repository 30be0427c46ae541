import deburr from 'lodash/deburr.js';

const withoutAccents = text =>
  /[^ -~]/.test(text) ? deburr(text.normalize('NFKD')) : text;

/** Text as it is searched and sorted: no case, accents or extra spaces. */
export const fold = text =>
  withoutAccents(text).toLowerCase().replace(/\s+/g, ' ').trim();

export const searchTermsOf = text => fold(text).split(' ').filter(Boolean);

const COMPANY_WORDS =
  /\b(the|and|inc|incorporated|llc|ltd|limited|pty|co|company|corp|corporation)\b/g;

/** Equal for names that differ only in case, punctuation or words like "Ltd". */
export const nameKeyOf = name =>
  fold(name)
    .replace(/[.'’]/g, '')
    .replace(COMPANY_WORDS, '')
    .replace(/[\s,&()/-]/g, '');
