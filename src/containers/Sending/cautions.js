import {listOwedAddressees, ROLES} from 'domain/index';
import strings from 'localization/strings';
import uniq from 'lodash/uniq';

const words = strings.email;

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

function listLeftOut(items, role) {
  const missed = items.filter(
    ({state, delivery, owed, parties}) =>
      state === 'standing' &&
      delivery[role] === 'none' &&
      owed[role].length === 0 &&
      parties[role],
  );
  const others = missed.filter(item => item.namesAnother[role]);
  const names = missed
    .filter(item => !item.namesAnother[role])
    .map(item => item.parties[role].name);
  return [
    names.length > 0 && words.many.noAddress(uniq(names)),
    others.length > 0 && words.many.namesAnother[role](others.length),
  ];
}

/** The same for many: who of `roles` cannot be reached, and what goes unsigned. */
export function listBulkCautions(items, roles) {
  const unsigned = items.filter(
    item => !item.report.signatureId && listOwedAddressees(item).length > 0,
  );
  return [
    ...roles.flatMap(role => listLeftOut(items, role)),
    unsigned.length > 0 && words.many.unsigned(unsigned.length),
  ].filter(Boolean);
}
