import uniqBy from 'lodash/uniqBy.js';
import {listEmails} from '../schemas/index.js';

// A party is a customer or an authority. An addressee is an `address` with the
// party that it stands for: `role` and `partyId`, which a typed address lacks.
// Its `slot` says which of the party's addresses it is.

export const ROLES = ['customer', 'authority'];

export const SITE_CONTACT_SLOT = -1;

export const toEmailKey = address => address.toLowerCase();

const isSameAddress = (one, other) =>
  Boolean(one && other) && toEmailKey(one) === toEmailKey(other);

export const includesAddress = (addresses, wanted) =>
  addresses.some(address => isSameAddress(address, wanted));

export const findByAddress = (addressees, wanted) =>
  addressees.find(it => isSameAddress(it.address, wanted));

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
  const at = (address, slot) => ({address, role, partyId: party.id, slot});
  const own = role === 'customer' ? listEmails(party) : [party.reportEmail];
  const contact = site?.customerId === party.id && site.contactEmail;
  return [...own.map(at), at(contact, SITE_CONTACT_SLOT)].filter(
    it => it.address,
  );
}

/** The same for both the `customer` and the `authority` of a `site`. */
export const listSiteAddressees = parties =>
  ROLES.flatMap(role => listKnownAddressees(role, parties[role], parties.site));

/** Those of a party's that start chosen: its own or, failing that, the site contact's. */
export function pickUsual(known) {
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
  const isUntried = it =>
    !item.sends.some(send => includesAddress(send.recipients, it.address));
  return (
    findByAddress(known, address) ??
    known.find(it => it.slot === slot) ??
    pickUsual(known).find(isUntried) ??
    known[0] ??
    null
  );
}

/** A send of 0.2.0 has roles but no parties, and one of 0.1.0 has neither. */
function readOldAddressees({roles}, {parties, named, authorities}) {
  const findOwner = address =>
    authorities.find(it => isSameAddress(it.reportEmail, address));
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

/** The same, where a typed address that is one of `known` has become that party's. */
export const assignParties = (send, item, known) =>
  listAddressees(send, item).map(it =>
    it.role
      ? it
      : {...it, ...findByAddress(known, it.address), address: it.address},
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
