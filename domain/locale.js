import isPlainObject from 'lodash/isPlainObject.js';

/** International English, which a tester or report that names no locale has. */
export const DEFAULT_LOCALE = 'en';
export const US_LOCALE = 'en-US';
export const LOCALES = [DEFAULT_LOCALE, US_LOCALE];

let appLocale = DEFAULT_LOCALE;

/** The signed-in tester's. The server has many testers, and never sets it. */
export const getAppLocale = () => appLocale;

export function setAppLocale(locale = DEFAULT_LOCALE) {
  appLocale = locale;
}

/**
 * A copy of a table of strings. Those that `usTable` words differently follow
 * `getLocale` each time that they are read.
 */
export function localize(table, usTable, getLocale = getAppLocale) {
  const copy = {...table};
  for (const [key, us] of Object.entries(usTable)) {
    const usual = copy[key];
    if (isPlainObject(us)) {
      copy[key] = localize(usual, us, getLocale);
    } else {
      Object.defineProperty(copy, key, {
        get: () => (getLocale() === US_LOCALE ? us : usual),
      });
    }
  }
  return copy;
}
