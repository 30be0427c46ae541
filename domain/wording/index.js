import memoize from 'lodash/memoize.js';
import {getDateFormats} from '../dates.js';
import {DEFAULT_LOCALE, localize} from '../locale.js';
import {enUS} from './enUS.js';
import {labels as enLabels} from './labels.js';
import {noticeWords as enNoticeWords} from './notices.js';
import {printed as enPrinted} from './printed.js';
import {refusals as enRefusals} from './refusals.js';
import {reminderWords} from './reminders.js';
import {terms as enTerms} from './terms.js';

// The words that both the app and the server use.
const TABLES = {
  labels: enLabels,
  noticeWords: enNoticeWords,
  printed: enPrinted,
  refusals: enRefusals,
  reminderWords,
  terms: enTerms,
};

/** In the app's locale. */
export const {labels, noticeWords, printed, refusals, terms} = localize(
  TABLES,
  enUS,
);

/** The same tables in a given locale, with its `formatDay` and `formatTime`. */
export const getWording = memoize((locale = DEFAULT_LOCALE) => ({
  locale,
  ...localize(TABLES, enUS, () => locale),
  ...getDateFormats(locale),
}));

/** A report is worded as it was completed, whoever reads it. */
export const getReportWording = report => getWording(report.frozen.locale);
