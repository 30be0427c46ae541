/** Whom to reach about a site: its own contact, or else its customer's. */
export function getSiteContact(site, customer) {
  const people = [
    {name: site.contactName, phone: site.contactPhone},
    {name: customer.contactName, phone: customer.phone},
  ];
  const person = people.find(it => it.phone) ?? people.find(it => it.name);
  return {
    name: person?.name ?? '',
    phone: person?.phone ?? '',
    email: site.contactEmail ?? customer.email ?? null,
  };
}

// Digits with their usual separators. Any other character ends a number.
const NUMBERS = /\+?\(?\d(?:[\s().-]{0,3}\d){2,}/g;

const MOST_DIGITS = 15;

// Where only a space parts two numbers, the first ends with the group that has its tenth digit.
const FIRST_OF_TWO = /^(?:\D*\d){10}\d*/;

const keepDigits = text => text.replace(/[^\d+]/g, '');

/** The first number in a phone field, as it is dialled, or ''. */
export function toDialable(phone) {
  const found = phone.match(NUMBERS) ?? [''];
  const number = found.find(it => keepDigits(it).length >= 6) ?? found[0];
  const isTwo = number.replace(/\D/g, '').length > MOST_DIGITS;
  return keepDigits(isTwo ? FIRST_OF_TWO.exec(number)[0] : number);
}
