import {listEmails} from '../schemas/index.js';

// A report's "parties" are its `customer`, `site` and `authority` as they are now.

export const ROLES = ['customer', 'authority'];

export const includesAddress = (addresses, wanted) =>
  addresses.some(address => address.toLowerCase() === wanted.toLowerCase());

/** By role, the addresses that a report goes to unless the tester says otherwise. */
export function listUsualAddresses({customer, site, authority}) {
  const own = listEmails(customer);
  return {
    customer: own.length > 0 ? own : [site.contactEmail].filter(Boolean),
    authority: [authority?.reportEmail].filter(Boolean),
  };
}

/** By role, those of `recipients` who stand for it. */
export function findRoles(recipients, {customer, site, authority}) {
  const among = known =>
    recipients.filter(address =>
      includesAddress(known.filter(Boolean), address),
    );
  return {
    customer: among([...listEmails(customer), site.contactEmail]),
    authority: among([authority?.reportEmail]),
  };
}

/** Those who have not had a send yet. */
export const listUndelivered = ({recipients, delivered}) =>
  recipients.filter(address => !delivered.includes(address));

export const hasReached = ({roles, delivered}, role) =>
  Boolean(roles?.[role].some(address => delivered.includes(address)));

/** Whether a `later` send of a report has done all that a `failed` one left undone. */
export const makesUpFor = (later, failed) =>
  listUndelivered(failed).every(address => {
    const roles = ROLES.filter(role => failed.roles?.[role].includes(address));
    // An address that stood for no one was most likely mistyped, and has been typed again.
    const reached =
      roles.length > 0
        ? roles.every(role => hasReached(later, role))
        : later.status === 'sent';
    return reached || includesAddress(later.delivered, address);
  });
