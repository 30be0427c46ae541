/**
 * Whom to reach about a site: its own contact, or else its customer's. `name`
 * goes with the `phone`, and `emailName` with the `email`, which may be another person's.
 */
export function getSiteContact(site, customer) {
  const people = [
    {
      name: site.contactName,
      phone: site.contactPhone,
      email: site.contactEmail,
    },
    {name: customer.contactName, phone: customer.phone, email: customer.email},
  ];
  const findWith = field => people.find(person => person[field]);
  const written = findWith('email');
  const called = findWith('phone') ?? written ?? findWith('name');
  return {
    name: called?.name ?? '',
    phone: called?.phone ?? '',
    email: written?.email ?? null,
    emailName: written?.name ?? '',
  };
}
