import difference from 'lodash/difference.js';
import uniq from 'lodash/uniq.js';
import {
  findByAddress,
  followParty,
  listKnownAddressees,
  pickUsual,
  uniqByAddress,
} from './addressees.js';
import {hasArrived, isUnderWay} from './copies.js';

const BEST_FIRST = ['filed', 'sent', 'waiting', 'oldAddress'];

/** How a report stands with the customer, or the authority, that its site has today. */
function judgeRole(role, item) {
  const {parties, named, copies, retestCopies, findParty} = item;
  const party = parties[role];
  const isAuthority = role === 'authority';
  const namesAnother = Boolean(party) && named[role]?.id !== party.id;
  const known = listKnownAddressees(role, party, parties.site);
  const isAtKnownAddress = copy => findByAddress(known, copy.address);
  // A filing that names no authority counts for any.
  const isForParty = copy =>
    isAtKnownAddress(copy) ||
    (copy.partyId
      ? party && findParty(copy.partyId)?.id === party.id
      : isAuthority && copy.role === role);
  const getStatus = copy =>
    copy.status === 'sent' && copy.send.addressees && !isAtKnownAddress(copy)
      ? 'oldAddress'
      : copy.status;

  // To file a retest is to file the failure that it prints.
  const counted = isAuthority ? [...copies, ...retestCopies] : copies;
  const statuses = counted.filter(isForParty).map(getStatus);
  const heldByOthers = counted.filter(
    it => it.role === role && hasArrived(it) && !isForParty(it),
  );
  // A new owner is owed none of the seller's reports, and a new authority only a device's
  // latest. A send of 0.2.0 does not say for certain which authority it was for.
  const isSettled = heldByOthers.some(({send}) =>
    isAuthority
      ? !party || !item.isLatest || (send && !send.addressees)
      : namesAnother,
  );
  const status =
    BEST_FIRST.find(it => statuses.includes(it)) ??
    (isSettled ? 'elsewhere' : 'none');
  const isOwed =
    item.state === 'standing' && status === 'none' && !namesAnother;
  return {
    status,
    hasOldCopy: item.oldCopies.some(it => hasArrived(it) && isForParty(it)),
    heldByOthers,
    namesAnother,
    owed: isOwed ? pickUsual(known) : [],
  };
}

/** Where the holders of some copies are reached today, but for those who have the report as it reads now. */
function listNotReached(held, item) {
  if (held.length === 0) {
    return [];
  }
  const follow = copies => copies.flatMap(it => followParty(it, item) ?? []);
  const settled = item.copies.filter(
    it => !held.includes(it) && (isUnderWay(it) || it.send.dismissed),
  );
  const reached = [...settled, ...follow(settled)];
  return uniqByAddress(follow(held)).filter(
    it => !findByAddress(reached, it.address),
  );
}

/** The old copies that this report has to put right, as its test's last correction or its withdrawal. */
function listOldCopiesHeld({report, test, oldCopies}) {
  const isLastWord =
    test?.report.id === report.id && (test.withdrawal?.owedToHolders ?? true);
  return isLastWord
    ? oldCopies.filter(it => hasArrived(it) || it.status === 'mayHaveArrived')
    : [];
}

const listAtOldAddresses = item =>
  item.copies.filter(
    it =>
      item.state === 'standing' &&
      it.status === 'sent' &&
      !findByAddress([followParty(it, item) ?? it], it.address),
  );

/** The authorities that hold a withdrawn report, and to which no email brings the withdrawal. */
function listToTell(held, {state, copies, parties, findParty}) {
  const listAuthorities = some =>
    some
      .filter(it => it.role === 'authority')
      .flatMap(it => findParty(it.partyId ?? parties.authority?.id) ?? []);
  return state === 'withdrawn'
    ? difference(
        uniq(listAuthorities(held)),
        listAuthorities(copies.filter(isUnderWay)),
      )
    : [];
}

/**
 * The one rule for who has a report, and who is owed it.
 * - `delivery`: for the site's `customer` and `authority`, one of 'filed', 'sent',
 *   'waiting', 'oldAddress', 'elsewhere' (an earlier one has it) and 'none'.
 * - `hasOldCopy`: by role, whether that party got one of its `oldCopies`.
 * - `otherHolders`: the names of the other parties that have it.
 * - `namesAnother`: by role, whether it was made for another party than the site's.
 * - `owed`: addressees by group. They are the `customer`, the `authority`, the `holders`
 *   of an old copy, and the `newAddresses` of those who got it at an old one.
 * - `untold`: the authorities that are owed its withdrawal, whether or not they have an address.
 */
export function judgeDelivery(item) {
  const customer = judgeRole('customer', item);
  const authority = judgeRole('authority', item);
  const held = listOldCopiesHeld(item);
  const toldIds = item.test?.withdrawal?.toldIds ?? [];
  const getName = ({role, partyId}) =>
    (item.findParty(partyId) ?? item.report.frozen.header[role])?.name ?? [];
  return {
    delivery: {customer: customer.status, authority: authority.status},
    hasOldCopy: {
      customer: customer.hasOldCopy,
      authority: authority.hasOldCopy,
    },
    otherHolders: uniq(
      [...customer.heldByOthers, ...authority.heldByOthers].flatMap(getName),
    ),
    namesAnother: {
      customer: customer.namesAnother,
      authority: authority.namesAnother,
    },
    owed: {
      customer: customer.owed,
      authority: authority.owed,
      holders: listNotReached(held, item).filter(
        it => !toldIds.includes(it.partyId),
      ),
      newAddresses: listNotReached(listAtOldAddresses(item), item),
    },
    untold: listToTell(held, item).filter(it => !toldIds.includes(it.id)),
  };
}
