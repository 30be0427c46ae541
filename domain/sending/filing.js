import pick from 'lodash/pick.js';
import {plusDays} from '../dates.js';

/** A report's filings, the latest first. It has several if its site changed authority. */
export const listFilings = filing =>
  filing
    ? [
        pick(filing, ['authorityId', 'filedOn', 'confirmation']),
        ...filing.earlier,
      ]
    : [];

/** The last day for filing a report, if its authority sets one. The days start again for the correction of a filed report. */
export const getFilingDeadline = ({testDate, isRefiling, frozen}, authority) =>
  authority?.filingDays
    ? plusDays(isRefiling ? frozen.completedOn : testDate, authority.filingDays)
    : null;

/** The reports of 0.1.0, which have no rules version, were filed without the app knowing. */
export const tracksFiling = ({status, frozen}) =>
  status === 'complete' && Boolean(frozen.rulesVersion);
