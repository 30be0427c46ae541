import {
  choosePaper,
  formatDay,
  getAppLocale,
  joinParts,
  writeNotice,
} from 'domain/index';
import uniq from 'lodash/uniq';
import {planNotices} from './records/due/notices';

/** A PDF is made in memory, at about 2 kB a letter. */
export const MAX_LETTERS = 2000;

/**
 * The letters of a preview as they read now, for `lettersPdf`, and the `devices` that they name.
 * Nobody gets one who was not `previewed`. `email` is the tester's own.
 */
export async function writeLetters(db, previewed, {list, today, email}) {
  const ids = new Set(previewed.map(it => it.id));
  const siteIds = uniq(
    previewed.flatMap(it => it.devices).map(it => it.siteId),
  );
  const {tester, letter} = await planNotices(db, {siteIds, list, today});
  const notices = letter.filter(it => ids.has(it.id));
  const from = [
    tester.company || tester.name,
    tester.companyAddress,
    joinParts([tester.companyPhone, email], ' · '),
  ].filter(Boolean);
  return {
    paper: choosePaper(tester.unit, getAppLocale()),
    devices: notices
      .flatMap(it => it.devices)
      .map(({id, dueOn}) => ({id, dueKey: dueOn})),
    letters: notices.map(({customer, to, devices}) => ({
      from,
      to: uniq([customer.contactName, customer.name, ...to]).filter(Boolean),
      date: formatDay(today),
      ...writeNotice({way: 'letter', tester, devices, today}),
    })),
  };
}
