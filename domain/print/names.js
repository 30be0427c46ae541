import uniq from 'lodash/uniq.js';
import {joinParts} from '../naming.js';
import {getWording, printed, terms} from '../wording/index.js';

// At four bytes a letter, a name stays within the 255 that file systems allow.
const ADDRESS_LETTERS = 32;
const SERIAL_LETTERS = 20;
const SUBJECT_PART_LETTERS = 60;

const shorten = (text, length) => [...text].slice(0, length).join('');

/** Letters and digits alone, with a hyphen between words. */
const toFilePart = (text, length) =>
  shorten(text.normalize().replace(/[^\p{L}\p{M}\p{N}]+/gu, '-'), length)
    .replace(/^-/, '')
    .replace(/-$/, '');

/** One line, with no control or invisible character. */
const toSubjectPart = text =>
  shorten(
    text.replace(/[\s\p{Cc}\p{Cf}]+/gu, ' '),
    SUBJECT_PART_LETTERS,
  ).trim();

const getFileStem = ({state, identity: {kind, address, serial, day}}) =>
  joinParts(
    [
      state?.toLowerCase(),
      printed.fileKinds[kind],
      toFilePart(address, ADDRESS_LETTERS),
      toFilePart(serial, SERIAL_LETTERS),
      day,
    ],
    '_',
  );

/** The name of each described report's PDF. No two are alike, even to a disk that ignores case. */
export function listFileNames(descriptions) {
  const uses = new Map();
  return descriptions.map(getFileStem).map(stem => {
    const key = stem.toLowerCase();
    const use = (uses.get(key) ?? 0) + 1;
    uses.set(key, use);
    return use > 1 ? `${stem}_${use}.pdf` : `${stem}.pdf`;
  });
}

/** "Pass" or "Fail", unless the report no longer counts. */
export const formatOutcome = ({state, result}) =>
  state ?? terms.results[result];

/** The subject of a mail that carries these described reports. */
export function formatMailSubject(descriptions) {
  const identities = descriptions.map(it => it.identity);
  const addresses = uniq(identities.map(it => toSubjectPart(it.address)));
  const days = uniq(identities.map(it => it.day))
    .sort()
    .map(getWording(descriptions[0].locale).formatDay);
  if (descriptions.length === 1) {
    return printed.subject(
      identities[0].kind,
      formatOutcome(descriptions[0]),
      joinParts([addresses[0], toSubjectPart(identities[0].serial), days[0]]),
    );
  }
  return `${printed.summaryTitle(descriptions.length)}: ${joinParts([
    addresses.length > 1 ? printed.siteCount(addresses.length) : addresses[0],
    days.length > 1
      ? printed.dayRange(days[0], days[days.length - 1])
      : days[0],
  ])}`;
}
