import {toLocalDay} from 'domain/index';
import strings from 'localization/strings';
import uniq from 'lodash/uniq';
import {confirm, toast} from 'services/prompts';
import {
  listRemovedAddresses,
  listSentToOldAddresses,
  recordAddressOwner,
} from 'services/records/sending/addressChanges';
import {queueEmails} from 'services/records/sending/sending';
import {useWrite} from './useWrite';

const words = strings.email;

async function offerResend(db, before, after) {
  await recordAddressOwner(db, before, after);
  const old = listRemovedAddresses(before, after);
  const items = await listSentToOldAddresses(db, old, toLocalDay(new Date()));
  const addresses = uniq(
    items.flatMap(item => item.owed.newAddresses.map(it => it.address)),
  );
  if (
    items.length > 0 &&
    (await confirm(words.offerResend(items.length, old, addresses)))
  ) {
    const reports = items.map(item => item.report);
    await queueEmails(db, reports, {groups: ['newAddresses'], message: ''});
    toast(words.queued);
  }
}

/**
 * Gives a function to call with a customer, site or authority from before and after an
 * edit. If reports went to an address that the edit changed, it offers to send them again.
 */
export function useResendOffer() {
  const write = useWrite();
  return (before, after) => write(offerResend, before, after);
}
