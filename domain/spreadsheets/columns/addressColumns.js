import findLast from 'lodash/findLast.js';
import once from 'lodash/once.js';
import {indexHeadings} from './headingKeys.js';

// A list may hold two addresses, the site's and the billing one, each in parts.

/** The usual headings of each part, named by the site's column. */
const PARTS = {
  address:
    'street address, address, address line 1, address 1, addr, addr 1, street, street 1, street name, full address',
  streetNo: 'street no, house no, address no, st no, civic no',
  streetDirection: 'street direction, street dir, pre direction, direction',
  streetType: 'street type, street suffix',
  address2:
    'suite or unit, address line 2, address 2, addr 2, street 2, suite, suite no, unit, unit no, apt, apt no, apartment, apt suite, apt unit',
  city: 'suburb or city, suburb, city, town, city town, locality',
  region: 'state or region, state, province, state province, region',
  postcode: 'postcode, postal code, zip code, zip, zip postal code',
};

const BILLING_COLUMNS = {
  address: 'billingAddress',
  address2: 'billingAddress2',
  city: 'billingCity',
  region: 'billingRegion',
  postcode: 'billingPostcode',
};

/** The words before a part that say whose it is. */
const OWNERS = {
  site: 'site, service, service location, property, location, premises, physical, facility, job',
  billing: 'billing, mailing, postal, bill to, mail, customer billing',
  customer: 'customer, client, owner, company',
  unsaid: '',
};

const getLookup = once(() =>
  indexHeadings(
    Object.entries(OWNERS).flatMap(([owner, prefixes]) =>
      Object.entries(PARTS).map(([part, names]) => [
        names
          .split(',')
          .flatMap(name => prefixes.split(',').map(it => `${it} ${name}`)),
        {owner, part},
      ]),
    ),
  ),
);

/** The `{column, place, rank}` of each heading that names a part of an address. */
export function findAddressColumns(keysByPlace) {
  const found = keysByPlace
    .map((keys, place) => ({...getLookup()(keys), place}))
    .filter(it => it.part);
  const streets = found.filter(it => it.part === 'address');
  const hasStreet = owner => streets.some(it => it.owner === owner);
  // The site's address is the one called so, or else the plain one, or else the customer's.
  const siteOwner = ['site', 'unsaid', 'customer'].find(hasStreet);
  const isBilling = owner =>
    owner === 'billing' || (hasStreet(owner) && owner !== siteOwner);
  return found.flatMap(({owner, part, place, rank}) => {
    // A plain "City" goes with the street to its left.
    const street =
      owner === 'unsaid' && findLast(streets, it => it.place <= place);
    const column = isBilling(street ? street.owner : owner)
      ? BILLING_COLUMNS[part]
      : part;
    return column ? [{column, place, rank: street ? rank + 1000 : rank}] : [];
  });
}
