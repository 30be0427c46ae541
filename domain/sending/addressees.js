import uniqBy from 'lodash/uniqBy.js';
import {listEmails} from '../schemas/index.js';

// A party is a customer or an authority. An addressee is an `address` with the
// party that it stands for: `role` and `partyId`, which a typed address lacks.
// Its `slot` says which of the party's addresses it is.

export const ROLES = ['customer', 'authority'];

export const SITE_CONTACT_SLOT = -1;

export const toEmailKey = address => address.toLowerCase();

export const includesAddress = (addresses, wanted) =>
  addresses.map(toEmailKey).includes(toEmailKey(wanted));

export const findByAddress = (addressees, wanted) =>
  addressees.find(it => it.address && includesAddress([it.address], wanted));

export const uniqByAddress = addressees =>
  uniqBy(addressees, it => toEmailKey(it.address));

/** Each address as the one of `known` that has it, or else as a typed one. */
export const toAddressees = (addresses, known) =>
  uniqByAddress(
    addresses.map(address => ({
      role: null,
      partyId: null,
      slot: null,
      ...findByAddress(known, address),
      address,
    })),
  );

/** Every address at which a party gets the reports of a site. */
export function listKnownAddressees(role, party, site) {
  if (!party) {
    return [];
  }
  const own = role === 'customer' ? listEmails(party) : [party.reportEmail];
  const contact = site?.customerId === party.id && site.contactEmail;
  return [...own.entries(), [SITE_CONTACT_SLOT, contact]]
    .filter(([, address]) => address)
    .map(([slot, address]) => ({address, role, partyId: party.id, slot}));
}

/** Those that start chosen: the party's own or, failing that, the site contact's. */
export function listUsualAddressees(role, party, site) {
  const known = listKnownAddressees(role, party, site);
  const own = known.filter(it => it.slot !== SITE_CONTACT_SLOT);
  return own.length > 0 ? own : known;
}

/** Where an addressee is reached today. Null if its party has no address left. */
export function followParty({address, role, partyId, slot}, item) {
  if (!partyId) {
    return address ? {address, role, partyId, slot} : null;
  }
  const party = item.findParty(partyId);
  const known = listKnownAddressees(role, party, item.parties.site);
  const usual = listUsualAddressees(role, party, item.parties.site);
  const tried = item.sends.flatMap(send => send.recipients);
  return (
    (address && findByAddress(known, address)) ??
    known.find(it => it.slot === slot) ??
    usual.find(it => !includesAddress(tried, it.address)) ??
    usual[0] ??
    null
  );
}

/** A send of 0.2.0 has roles but no parties, and one of 0.1.0 has neither. */
function readOldAddressees({roles}, {parties, named, authorities}) {
  const findOwner = address =>
    authorities.find(it => includesAddress([it.reportEmail ?? ''], address));
  return ROLES.flatMap(role =>
    (roles?.[role] ?? []).map(address => {
      const party =
        role === 'customer'
          ? named.customer
          : (findOwner(address) ?? parties.authority);
      return {address, role, partyId: party?.id ?? null};
    }),
  );
}

export const listAddressees = (send, item) =>
  toAddressees(
    send.recipients,
    send.addressees ?? readOldAddressees(send, item),
  );

/** Those who have not had a send yet. */
export const listUndelivered = ({recipients, delivered}) =>
  recipients.filter(address => !delivered.includes(address));

/** The same as addressees, each where it is reached today. */
export const listNextAddressees = (send, item) =>
  uniqByAddress(
    listAddressees(send, item)
      .filter(it => !send.delivered.includes(it.address))
      .flatMap(it => {
        const next = followParty(it, item);
        return next ? {...it, ...next} : [];
      }),
  );
