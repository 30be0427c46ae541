import {ROLES} from 'domain/index';
import strings from 'localization/strings';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';

const words = strings.email;

const NAMES_SHOWN = 15;

/** Says that a report was made for another customer or authority than its site has now. */
export const describeOtherParty = ({report, parties}, role) =>
  words.namesAnother[role](report.frozen.header[role].name, parties[role].name);

/** What to know before one report is sent. */
export const listCautions = item => [
  ...ROLES.filter(role => item.namesAnother[role]).map(role =>
    describeOtherParty(item, role),
  ),
  ...(item.report.signatureId ? [] : [words.unsigned]),
];

export const shortenList = (texts, most) =>
  texts.length > most
    ? [...texts.slice(0, most), words.many.others(texts.length - most)]
    : texts;

/** Says which of many reports cannot be emailed to their party of a role, and why. */
export function listLeftOut(items, role) {
  const missed = items.filter(
    ({state, delivery, owed, parties}) =>
      state === 'standing' &&
      delivery[role] === 'none' &&
      owed[role].length === 0 &&
      parties[role],
  );
  const [others, own] = partition(missed, item => item.namesAnother[role]);
  const names = uniq(own.map(item => item.parties[role].name));
  return [
    names.length > 0 && words.many.noAddress(shortenList(names, NAMES_SHOWN)),
    others.length > 0 && words.many.namesAnother[role](others.length),
  ].filter(Boolean);
}
