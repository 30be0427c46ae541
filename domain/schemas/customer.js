import keyBy from 'lodash/keyBy.js';
import uniqBy from 'lodash/uniqBy.js';
import {v5} from 'uuid';
import * as z from 'zod';
import {
  email,
  formerSchema,
  id,
  joinedNotes,
  line,
  mergeFields,
  note,
  optional,
  requiredLine,
} from './fields.js';

export const MAX_OTHER_EMAILS = 9;

export const customerSchema = z.object({
  id,
  name: requiredLine,
  contactName: line,
  email: optional(email),
  otherEmails: z.array(email).max(MAX_OTHER_EMAILS).default([]),
  phone: line,
  otherPhone: line,
  address: note,
  notes: joinedNotes,
  noNotices: z.boolean().default(false),
  /** How the spreadsheet that it came from named it, whatever is edited later. */
  importKey: line,
  former: optional(formerSchema),
  ...mergeFields,
});

export const listPhones = ({phone, otherPhone}) =>
  [phone, otherPhone].filter(Boolean);

/** All of a customer's email addresses, the main one first. */
export const listEmails = customer =>
  uniqBy([customer.email, ...customer.otherEmails].filter(Boolean), address =>
    address.toLowerCase(),
  );

/** In the form a further address may be blank, or repeat another. Neither is stored. */
export const customerFormSchema = customerSchema
  .extend({
    notes: note,
    otherEmails: z.array(optional(email)).max(MAX_OTHER_EMAILS),
  })
  .transform(customer => {
    const [first = null, ...otherEmails] = listEmails(customer);
    const [phone = '', otherPhone = ''] = listPhones(customer);
    return {...customer, phone, otherPhone, email: first, otherEmails};
  });

/** Each address is a part. Its name stays in the clock for good, so that is a hash. */
const parts = {
  fields: ['email', 'otherEmails'],
  split: customer => ({
    main: customer.email,
    ...keyBy(listEmails(customer), address => v5(address, v5.URL)),
  }),
  join({main, ...addresses}) {
    const all = Object.values(addresses);
    return {
      email: all.includes(main) ? main : null,
      otherEmails: all.filter(address => address !== main),
    };
  },
};

export const customerType = {schema: customerSchema, parts};
