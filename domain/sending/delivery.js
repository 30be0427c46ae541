import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import {plusDays} from '../dates.js';
import {MAX_REPORTS_AN_EMAIL} from '../schemas/index.js';
import {toNameKey} from '../search.js';
import {
  findRoles,
  hasReached,
  includesAddress,
  listFormerRoles,
  listUndelivered,
  listUsualAddresses,
  resolvesFailure,
} from './recipients.js';

/** A send with its roles: those that the server gave it or, until then, today's. */
export const withRoles = (send, parties) => ({
  ...send,
  roles: send.roles ?? findRoles(send.recipients, parties),
});

/**
 * Whether a report's `customer` and `authority` have it: each 'sent', 'filed',
 * 'waiting' or 'none'. `sends` have their roles.
 */
export function summarizeDelivery(sends, filing) {
  function byEmail(role) {
    if (sends.some(send => hasReached(send, role))) {
      return 'sent';
    }
    return sends.some(it => it.status === 'queued' && it.roles[role].length > 0)
      ? 'waiting'
      : 'none';
  }
  return {
    customer: byEmail('customer'),
    authority: filing ? 'filed' : byEmail('authority'),
  };
}

/** A site can change hands, and a report is for the customer that it names. */
export const isForCurrentCustomer = ({report, parties}) =>
  toNameKey(report.frozen.header.customer.name) ===
  toNameKey(parties.customer.name);

const listAddresses = (item, role) =>
  role === 'authority' || isForCurrentCustomer(item)
    ? listUsualAddresses(item.parties)[role]
    : [];

/** The addresses of one role that have yet to get a report. */
export const listOwedAddresses = (item, role) =>
  item.delivery[role] === 'none' ? listAddresses(item, role) : [];

/**
 * The emails, as `{address, reportIds}`, that bring many reports to one role.
 * Each holds the reports of one customer or authority alone.
 */
export function planEmails(items, role) {
  const owed = items.flatMap(item =>
    listOwedAddresses(item, role).map(address => ({
      address,
      reportId: item.report.id,
      key: `${item.parties[role].id} ${address}`,
    })),
  );
  return Object.values(groupBy(owed, 'key'))
    .flatMap(group => chunk(group, MAX_REPORTS_AN_EMAIL))
    .map(part => ({
      address: part[0].address,
      reportIds: part.map(({reportId}) => reportId),
    }));
}

/** The last day for filing a report, if its authority sets one. The days start again for the correction of a filed report. */
export const getFilingDeadline = ({testDate, isRefiling, frozen}, authority) =>
  authority?.filingDays
    ? plusDays(isRefiling ? frozen.completedOn : testDate, authority.filingDays)
    : null;

/** Where a failed send went to an address that has since been put right: the new ones. */
export function listCorrectedAddresses(failed, item) {
  const tried = item.sends
    .filter(send => send.failureKind !== 'cancelled')
    .flatMap(send => send.recipients);
  const addresses = listUndelivered(failed)
    .flatMap(address => listFormerRoles(address, failed, item.parties))
    .flatMap(role => listAddresses(item, role));
  return uniq(addresses).filter(address => !includesAddress(tried, address));
}

/** Whether an email that is still waiting will make up for a failed one, once it has gone. */
export const isBeingResent = (failed, {sends, parties}) =>
  sends.some(
    send =>
      send.status === 'queued' &&
      send.requestedAt >= failed.requestedAt &&
      resolvesFailure(
        {...send, status: 'sent', delivered: send.recipients},
        failed,
        parties,
      ),
  );

/** The reports of 0.1.0, which have no rules version, were filed without the app knowing. */
export const tracksFiling = ({status, frozen}) =>
  status === 'complete' && Boolean(frozen.rulesVersion);
