import {abbreviate} from './abbreviations.js';
import {fold, toSearchKey} from './search.js';

// What is compared to tell that two records, or rows of an import, mean the same.

export const toKey = text => (text ? toSearchKey(text) || fold(text) : '');

export const toCustomerKey = name => toKey(name.replace(/&/g, 'and'));

/** A spreadsheet drops a number's leading zeros whenever it saves a CSV file. */
export const toSerialKey = serial => toKey(serial).replace(/^0+(?=\d+$)/, '');

const UNIT_WORD = /^(suite|ste|unit|apt|apartment)$/;

/** Equal for "5 North Elm Street, Suite 2" and "5 N. Elm St #2". */
export const toAddressKey = address =>
  fold(address ?? '')
    .replace(/[.'’]/g, '')
    .split(/[\s,;#()/–-]+/)
    .filter(word => word && !UNIT_WORD.test(word))
    .map(abbreviate)
    .join(' ');

/** Whether two keys can mean the same. A blank agrees with anything. */
export const agree = (one, other) => !one || !other || one === other;

export const joinKeys = (...keys) => keys.join('|');
