import {aCustomer, aDevice, aSite} from './samples.js';

/** The edits for `count` customers with a site and a device each. `describe(n)` gives a customer's fields. */
export const makeHouses = (count, dueOn, describe) =>
  Array.from({length: count}, (_, n) => {
    const customer = aCustomer({
      name: `Owner ${n}`,
      email: `owner${n}@home.example`,
      ...describe?.(n),
    });
    const site = aSite({customerId: customer.id, address: `${n + 1} Ash St`});
    const device = aDevice({
      siteId: site.id,
      serial: `S${n}`,
      enteredDue: {dueOn, enteredOn: '2026-01-01'},
    });
    return Object.entries({customer, site, device}).map(([type, record]) => ({
      type,
      record,
    }));
  }).flat();

/** A received notice as its recipients and the serials that it names. */
export const summarize = ({recipients, text}) =>
  `${recipients}: ${[...text.matchAll(/^- RPZ · (\w+)/gm)].map(it => it[1]).sort()}`;
