import groupBy from 'lodash/groupBy.js';
import {agree, joinKeys, toAddressKey, toKey, toSerialKey} from '../keys.js';
import {toNameKey} from '../search.js';

// What makes two records likely to be one. Each key is blank if it says nothing.

/** Equal for "Jones, Mary" and "Mary Jones". */
export const toNameWordsKey = name =>
  name
    .split(/[\s,]+/)
    .map(toNameKey)
    .filter(Boolean)
    .sort()
    .join(' ');

/** The last seven digits of the first number in a text, so that country and area codes do not count. */
export function toPhoneKey(text) {
  const [number = ''] = /\d([\s().\u2010-\u2015-]*\d){6,}/.exec(text) ?? [];
  return number.replace(/\D/g, '').slice(-7);
}

/** Whether two sites in streets of one name and number can be one place. */
const isSameTown = (one, other) => agree(toKey(one.city), toKey(other.city));

const TWINS = {
  site: {
    getKey: site => toAddressKey(site.address) || toKey(site.label),
    getDetail: site => joinKeys(toKey(site.label), toKey(site.city)),
    canBeOne: isSameTown,
  },
  device: {
    // "Unknown" or "N/A" is no serial.
    getKey: ({serial}) => (/[1-9]/.test(serial) ? toSerialKey(serial) : ''),
    getDetail: device => toKey(device.locationDesc),
    canBeOne: (one, other) =>
      ['model', 'locationDesc'].some(field =>
        agree(toKey(one[field]), toKey(other[field])),
      ),
  },
};

/**
 * The `{kept, other}` pairs among two lists of sites or devices: those at one address,
 * or with one serial. Where several share it, their label or location has to agree too.
 */
export function pairDuplicates(type, keptRecords, otherRecords) {
  const {getKey, getDetail, canBeOne} = TWINS[type];
  function pairBy([getBy, ...finer], ...lists) {
    const [kept, others] = lists.map(list =>
      groupBy(list, it => `=${getBy(it)}`),
    );
    return Object.entries(kept).flatMap(([key, group]) => {
      const duplicates = others[key] ?? [];
      if (group.length === 1 && duplicates.length === 1) {
        return [{kept: group[0], other: duplicates[0]}];
      }
      return finer.length > 0 ? pairBy(finer, group, duplicates) : [];
    });
  }
  return pairBy(
    [getKey, getDetail],
    keptRecords.filter(getKey),
    otherRecords,
  ).filter(({kept, other}) => canBeOne(kept, other));
}
