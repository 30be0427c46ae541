import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import memoize from 'lodash/memoize.js';
import {inSlices} from '../../slices.js';
import {placeContacts} from './contacts.js';
import {mergeCustomer} from './customers.js';
import {mergeFields} from './merging.js';
import {mergeSite} from './sites.js';

const forEach = (items, work) => inSlices(items, slice => slice.forEach(work));

/** Sets `fields` on every group of an authority, a customer or a site, and a site's `authority` and `isSold`. */
async function mergePlaces(groups, getGroup) {
  await forEach(groups.authority, group => {
    group.fields = mergeFields(group.entries.map(it => it.authority));
  });
  await forEach(groups.site, group => {
    const owner = getGroup.customer(group.entries[0]).stored;
    group.isSold = group.stored && group.stored.customerId !== owner?.id;
    group.fields = mergeSite(group);
    group.authority = getGroup.authority(
      group.entries.find(it => it.authority),
    );
  });
  const sites = groupBy(
    groups.site,
    site => getGroup.customer(site.entries[0]).id,
  );
  await forEach(groups.customer, group => {
    group.fields = mergeCustomer(group);
    placeContacts(group, sites[group.id]);
  });
}

/**
 * Fills in the stored authorities, customers and sites. Gives `obtainSite(group)`,
 * which adds a site, and what that needs, once a new device asks for it.
 */
export async function planPlaces(groups, getGroup, changes) {
  await mergePlaces(groups, getGroup);

  const obtainAuthority = memoize(
    group => group.stored ?? changes.add('authority', group.fields),
  );
  const obtainCustomer = memoize(
    group =>
      group.stored ??
      changes.add('customer', {...group.fields, importKey: group.keys.name}),
  );
  const getSiteFields = ({fields, stored, authority}) => ({
    ...fields,
    authorityId:
      stored?.authorityId ?? (authority && obtainAuthority(authority).id),
  });

  // Where the file has two records for one that is stored, neither speaks for it.
  const claims = countBy(
    [...groups.customer, ...groups.site],
    group => group.stored?.id,
  );
  const isSole = group => group.stored && !(claims[group.stored.id] > 1);
  for (const type of ['authority', 'customer']) {
    await forEach(groups[type].filter(isSole), group =>
      changes.fill(type, group.stored, group.fields),
    );
  }
  // The file's contacts and account for a sold site are the former owner's.
  await forEach(
    groups.site.filter(group => isSole(group) && !group.isSold),
    group => changes.fill('site', group.stored, getSiteFields(group)),
  );

  return memoize(
    group =>
      group.stored ??
      changes.add('site', {
        ...getSiteFields(group),
        customerId: obtainCustomer(getGroup.customer(group.entries[0])).id,
      }),
  );
}
