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

/** Whether a send failed, and was neither given up nor made up for. */
export const isOpenFailure = ({status, failureKind}) =>
  status === 'failed' && !['cancelled', 'superseded'].includes(failureKind);

export const hasReached = ({roles, delivered}, role) =>
  Boolean(roles?.[role].some(address => delivered.includes(address)));

/** The roles that an address of a send stood for then, and does not now. */
export const listFormerRoles = (address, {roles}, parties) =>
  ROLES.filter(
    role =>
      roles?.[role].includes(address) &&
      findRoles([address], parties)[role].length === 0,
  );

/** Whether a `later` send of a report has done all that a `failed` one left undone. */
export const resolvesFailure = (later, failed, parties) =>
  listUndelivered(failed).every(address => {
    const hadRole = ROLES.some(role => failed.roles?.[role].includes(address));
    // An address that stood for no one was most likely mistyped, and has been typed again.
    const replaced = hadRole
      ? listFormerRoles(address, failed, parties).some(role =>
          hasReached(later, role),
        )
      : later.status === 'sent';
    return replaced || includesAddress(later.delivered, address);
  });
