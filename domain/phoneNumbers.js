import {parsePhoneNumberFromString} from 'libphonenumber-js/min';

// The library knows each country's trunk prefix. It finds a number in a text only
// if it knows the country, which a local number does not say, so that is done here.

// Digits with their usual separators. Any other character ends a number.
const NUMBERS = /\+?\(?\d(?:[\s().\u2010-\u2015\u2212-]{0,3}\d){2,}/g;

const LEAST_DIGITS = 6;
const LOCAL_DIGITS = 7;
const MOST_DIGITS = 15;

// Of two whole numbers, the first ends with the group that has its tenth digit.
const FIRST_OF_TWO = /^(?:\D*\d){10}\d*/;
const LOCAL_BEFORE_ANOTHER = /^[2-9]\d{2}\D?\d{4}(?=\s(?:\D*\d){7})/;

const keepDigits = text => text.replace(/\D/g, '');

/** Parts numbers that have only a space between them. */
function splitNumbers(run) {
  const [first] =
    LOCAL_BEFORE_ANOTHER.exec(run) ??
    (keepDigits(run).length > MOST_DIGITS ? FIRST_OF_TWO.exec(run) : [run]);
  const rest = run.slice(first.length).trim();
  return rest ? [first, ...splitNumbers(rest)] : [first];
}

const normalize = number =>
  parsePhoneNumberFromString(number)?.number ?? number.replace(/[^\d+]/g, '');

/** The numbers in a phone field, each as it is dialled. */
export const listDialable = phone =>
  (phone.normalize('NFKC').match(NUMBERS) ?? [])
    .flatMap(splitNumbers)
    .map(normalize);

/** The international numbers in a phone field, as they are written in their own country. */
export const listNational = phone =>
  listDialable(phone).flatMap(
    number => parsePhoneNumberFromString(number)?.formatNational() ?? [],
  );

/** The first number in a phone field, as it is dialled, or ''. */
export function toDialable(phone) {
  const numbers = listDialable(phone);
  return numbers.find(it => it.length >= LEAST_DIGITS) ?? numbers[0] ?? '';
}

/** The digits that a number has however it is written: with or without its country, trunk and area codes. */
export const toLocalDigits = number =>
  (
    parsePhoneNumberFromString(number)?.nationalNumber ??
    keepDigits(number.normalize('NFKC'))
  ).slice(-LOCAL_DIGITS);
