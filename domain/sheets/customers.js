import {fold} from '../search.js';
import {inSlices} from '../slices.js';
import {fillIn} from './grouping.js';

const bare = text => fold(text ?? '').replace(/[\s.,#()+-]/g, '');

/** What tells namesakes apart. A phone number may or may not have its area code. */
const detailsOf = ({email, phone, address, contactName}) => [
  fold(email ?? ''),
  bare(phone).slice(-7),
  bare(address),
  bare(contactName),
];

const clash = (one, other) =>
  one.some((detail, at) => detail && other[at] && detail !== other[at]);

/** The keys under which a customer is looked for, the surest first. */
const cluesOf = (name, street, details) => [
  ...[street, ...details].flatMap((clue, at) =>
    clue ? `${name} |${at}| ${clue}` : [],
  ),
  name,
];

/**
 * Finds the customer that a row means, or makes one. Namesakes whose details
 * differ stay apart, or a report would be mailed to the wrong one. Stored
 * customers are left as they are.
 */
export async function customerRegisterOf(stored, newId) {
  const byClue = new Map();
  const made = new Map();

  function remember(customer, street = '') {
    const {name} = customer;
    for (const clue of cluesOf(fold(name), bare(street), detailsOf(customer))) {
      byClue.set(clue, byClue.get(clue) ?? customer);
    }
    return customer;
  }

  function find(fields, street) {
    const details = detailsOf(fields);
    const candidates = cluesOf(fold(fields.name), bare(street), details).map(
      clue => byClue.get(clue),
    );
    // The details of one who is stored at this address may have been edited since.
    const [atStreet] = bare(street) ? candidates : [];
    return (
      candidates.find(it => it && !clash(details, detailsOf(it))) ??
      (made.has(atStreet?.id) ? undefined : atStreet)
    );
  }

  function obtain(fields, street) {
    const found = find(fields, street);
    if (found && !made.has(found.id)) {
      return found;
    }
    const customer = fillIn(found ?? {id: newId()}, fields);
    made.set(customer.id, customer);
    return remember(customer, street);
  }

  const byId = new Map(stored.customer.map(it => [it.id, it]));
  await inSlices(stored.customer, slice => slice.forEach(it => remember(it)));
  await inSlices(stored.site, slice =>
    slice
      .filter(site => byId.has(site.customerId))
      .forEach(site => remember(byId.get(site.customerId), site.address)),
  );
  return {obtain, made};
}
