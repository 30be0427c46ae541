import deburr from 'lodash/deburr.js';

/** Text as it is searched and sorted: no case, accents or extra spaces. */
export const fold = text =>
  deburr(text.normalize('NFKD')).toLowerCase().replace(/\s+/g, ' ').trim();

export const searchTermsOf = text => fold(text).split(' ').filter(Boolean);
