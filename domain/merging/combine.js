import isEqual from 'lodash/isEqual.js';
import isPlainObject from 'lodash/isPlainObject.js';
import mapValues from 'lodash/mapValues.js';
import maxBy from 'lodash/maxBy.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {toAddressKey, toKey} from '../keys.js';
import {listNational} from '../phoneNumbers.js';
import {listEmails, listPhones, MAX_OTHER_EMAILS} from '../schemas/customer.js';
import {MAX_ALIASES, NOTE_LENGTH} from '../schemas/fields.js';
import {labels} from '../wording/index.js';

// How the values of two records become one record's.

const NOTES = {customer: 'notes', site: 'accessNotes', device: 'notes'};

/** The field that an import knows a record by. Its values that lose become `aliases`. */
const NAMES = {customer: 'name', site: 'address', device: 'serial'};

/** Whether both records have a value, and the two differ in more than spelling. */
export function areInConflict(one, other) {
  if (!one || !other) {
    return false;
  }
  if (isPlainObject(one)) {
    return Object.keys(one).some(key => areInConflict(one[key], other[key]));
  }
  return toAddressKey(`${one}`) !== toAddressKey(`${other}`);
}

const fillBlanks = (first, second) =>
  mapValues(
    {...second, ...first},
    (value, key) => value || (second[key] ?? value),
  );

const withLabel = label => value => `${label}: ${value}`;

const SITE_CONTACT_LABELS = {
  contactName: labels.siteContact,
  contactPhone: labels.sitePhone,
  contactEmail: labels.siteEmail,
};

const CONTACT_LABELS = [
  labels.phone,
  labels.email,
  ...Object.values(SITE_CONTACT_LABELS),
];

/** The contacts that a merge put into notes, by which a search still has to find the record. */
export const listNotedContacts = notes =>
  notes.split('\n').flatMap(line => {
    const [label, value] = line.split(': ');
    return value && CONTACT_LABELS.includes(label)
      ? [value, ...listNational(value)]
      : [];
  });

/** For each type, the fields that need more than `fillBlanks`, and the contacts that have no field left. */
const COMBINERS = {
  customer(first, second) {
    const [phone = '', otherPhone = '', ...phones] = [first, second]
      .flatMap(listPhones)
      .filter(
        (number, place, all) =>
          !all.slice(0, place).some(it => toKey(it).includes(toKey(number))),
      );
    const [email = null, ...emails] = listEmails({
      otherEmails: [first, second].flatMap(listEmails),
    });
    return {
      phone,
      otherPhone,
      email,
      otherEmails: emails.slice(0, MAX_OTHER_EMAILS),
      former: second.former && first.former,
      leftOver: [
        ...phones.map(withLabel(labels.phone)),
        ...emails.slice(MAX_OTHER_EMAILS).map(withLabel(labels.email)),
      ],
    };
  },
  site: (first, second) => ({
    former: second.former && first.former,
    leftOver: Object.entries(SITE_CONTACT_LABELS)
      .filter(([field]) => first[field] && second[field])
      .filter(([field]) => first[field] !== second[field])
      .map(([field, label]) => withLabel(label)(second[field])),
  }),
  device: (first, second) => ({
    archived: first.archived && second.archived,
    bypass: first.bypass
      ? fillBlanks(first.bypass, second.bypass ?? {})
      : second.bypass,
    importedTest:
      maxBy(
        [first.importedTest, second.importedTest].filter(Boolean),
        test => test.testDate ?? '',
      ) ?? null,
    replacesId:
      [first.replacesId, second.replacesId].find(
        id => id && id !== first.id && id !== second.id,
      ) ?? null,
    leftOver: [],
  }),
};

/**
 * `kept` with all that `other` adds to it. Where both have a value, the kept one's
 * stands, except in the fields that are `taken`. Notes are joined, and a phone
 * number or email address with no field left goes into them.
 */
export function combineRecords(type, kept, other, taken = []) {
  const first = {...kept, ...pick(other, taken)};
  const second = {...other, ...pick(kept, taken)};
  const {leftOver, ...fields} = COMBINERS[type](first, second);
  const record = {...fillBlanks(first, second), ...fields, mergedInto: null};
  const [, ...aliases] = uniqBy(
    [record, second].flatMap(it => [it[NAMES[type]], ...it.aliases]),
    toKey,
  );
  const lines = first[NOTES[type]].split('\n');
  const added = [...second[NOTES[type]].split('\n'), ...leftOver].filter(
    line => line && !lines.includes(line),
  );
  return {
    ...record,
    aliases: aliases.filter(Boolean).slice(0, MAX_ALIASES),
    [NOTES[type]]: [...lines, ...added].join('\n').trim(),
  };
}

/** Whether they are longer than a form takes. */
export const areNotesTooLong = (type, record) =>
  record[NOTES[type]].length > NOTE_LENGTH;

/** A tester who archives or moves a duplicate means to be rid of the duplicate alone. */
const NOT_CARRIED = [
  'id',
  'mergeId',
  'archived',
  'former',
  'customerId',
  'siteId',
  'mergedInto',
];

/**
 * `kept` with an edit, from `before` to `after`, that another phone made to a record
 * that is merged into it. With `replacing`, it replaces a value that both records had.
 */
export function carryEdit(type, kept, before, after, {replacing}) {
  const edit = pickBy(
    omit(after, NOT_CARRIED),
    (value, field) => !isEqual(value, before[field]),
  );
  const shared = pickBy(
    edit,
    (_, field) => replacing && isEqual(kept[field], before[field]),
  );
  return combineRecords(type, {...kept, ...shared}, {...kept, ...edit});
}
