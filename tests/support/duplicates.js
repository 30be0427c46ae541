import {saveMerge} from 'services/records/merging/merge';
import {edit} from 'services/storage/edits';
import {aCustomer, aDevice, aSite} from './samples.js';

/** Enters a world's customer, site and device a second time, and gives the world of those. */
export async function storeDuplicate(db, world, fields = {}) {
  const customer = aCustomer({
    name: 'Laundry, Harbor',
    email: null,
    ...fields.customer,
  });
  const site = aSite({customerId: customer.id, ...fields.site});
  const device = aDevice({siteId: site.id, ...fields.device});
  const records = {customer, site, device};
  await edit(db, () =>
    Object.entries(records).map(([type, record]) => ({type, record})),
  );
  return {...world, ...records};
}

/** Merges one world's record of a type into another's. */
export const mergeWorlds = (db, type, kept, other, choices) =>
  saveMerge(db, {
    type,
    keptId: kept[type].id,
    otherId: other[type].id,
    choices,
  });
