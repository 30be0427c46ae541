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

// Digits with their usual separators. A second number or an extension ends it.
const NUMBER = /\+?\(?\d(?:[\s().-]{0,3}\d){2,}/;

/** The first number in a phone field, as it is dialled, or ''. */
export const toDialable = phone =>
  NUMBER.exec(phone)?.[0].replace(/[^\d+]/g, '') ?? '';
