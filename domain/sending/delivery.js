import uniq from 'lodash/uniq.js';
import {
  findByAddress,
  followParty,
  listKnownAddressees,
  listUsualAddressees,
  ROLES,
  uniqByAddress,
} from './addressees.js';
import {hasArrived, isUnderWay} from './copies.js';

const BEST_FIRST = ['filed', 'sent', 'waiting', 'oldAddress'];

const byRole = make =>
  Object.fromEntries(ROLES.map(role => [role, make(role)]));

const isAtKnownAddress = ({address}, role, {parties}) =>
  address &&
  findByAddress(
    listKnownAddressees(role, parties[role], parties.site),
    address,
  );

/** Whether a copy is for the site's party of that role. A filing that names no authority counts for any. */
function isFor(role, copy, item) {
  const party = item.parties[role];
  const isMeant = copy.partyId
    ? party && item.findParty(copy.partyId)?.id === party.id
    : role === 'authority' && copy.role === role;
  return isMeant || isAtKnownAddress(copy, role, item);
}

/** To file a retest is to file the failure that it prints. */
const listCounted = (role, {copies, retestCopies}) =>
  role === 'authority' ? [...copies, ...retestCopies] : copies;

const listHeldByOthers = (role, item) =>
  listCounted(role, item).filter(
    it => it.role === role && hasArrived(it) && !isFor(role, it, item),
  );

/** Whether the site has had another customer or authority since the report was made. */
const namesAnother = (role, {parties, named}) =>
  Boolean(parties[role]) && named[role]?.id !== parties[role].id;

/** A new owner is owed none of the seller's reports, and a new authority only a device's latest. */
function isSettledElsewhere(role, item) {
  const held = listHeldByOthers(role, item);
  if (role === 'customer') {
    return held.length > 0 && namesAnother(role, item);
  }
  const isWanted = item.isLatest && item.parties.authority;
  // A send of 0.2.0 does not say for certain which authority it was for.
  return held.some(({send}) => !isWanted || (send && !send.addressees));
}

function getStatus(role, item) {
  const statuses = listCounted(role, item)
    .filter(it => isFor(role, it, item))
    .map(it =>
      it.status === 'sent' &&
      it.send.addressees &&
      !isAtKnownAddress(it, role, item)
        ? 'oldAddress'
        : it.status,
    );
  return (
    BEST_FIRST.find(it => statuses.includes(it)) ??
    (isSettledElsewhere(role, item) ? 'elsewhere' : 'none')
  );
}

/** Where the holders of some copies are reached today, but for those who have the report as it reads now. */
function listNotReached(held, item) {
  const follow = copies => copies.flatMap(it => followParty(it, item) ?? []);
  const settled = item.copies.filter(
    it => !held.includes(it) && (isUnderWay(it) || it.send.dismissed),
  );
  const reached = [...settled, ...follow(settled)];
  return uniqByAddress(follow(held)).filter(
    it => !findByAddress(reached, it.address),
  );
}

const isLastWord = ({report, test}) =>
  test?.report.id === report.id && (test.withdrawal?.owedToHolders ?? true);

function listOwed(item, delivery) {
  const {state, parties, copies, oldCopies} = item;
  const stands = state === 'standing';
  const holders = oldCopies.filter(
    it => hasArrived(it) || it.status === 'mayHaveArrived',
  );
  const moved = copies.filter(
    it =>
      it.status === 'sent' &&
      !findByAddress([followParty(it, item) ?? it], it.address),
  );
  return {
    ...byRole(role =>
      stands && delivery[role] === 'none' && !namesAnother(role, item)
        ? listUsualAddressees(role, parties[role], parties.site)
        : [],
    ),
    holders: isLastWord(item) ? listNotReached(holders, item) : [],
    newAddresses: stands ? listNotReached(moved, item) : [],
  };
}

/**
 * The one rule for who has a report, and who is owed it.
 * - `delivery`: for the site's `customer` and `authority`, one of 'filed', 'sent',
 *   'waiting', 'oldAddress', 'elsewhere' (an earlier one has it) and 'none'.
 * - `otherHolders`: the names of the other parties that have it.
 * - `namesAnother`: by role, whether it was made for another party than the site's.
 * - `owed`: addressees by group. They are the `customer`, the `authority`, the `holders`
 *   of an old copy, and the `newAddresses` of those who got it at an old one.
 */
export function judgeDelivery(item) {
  const delivery = byRole(role => getStatus(role, item));
  const getName = ({role, partyId}) =>
    (item.findParty(partyId) ?? item.report.frozen.header[role])?.name ?? [];
  return {
    delivery,
    otherHolders: uniq(
      ROLES.flatMap(role => listHeldByOthers(role, item)).flatMap(getName),
    ),
    namesAnother: byRole(role => namesAnother(role, item)),
    owed: listOwed(item, delivery),
  };
}
