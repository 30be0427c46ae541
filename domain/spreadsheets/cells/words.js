import keyBy from 'lodash/keyBy.js';
import {DEVICE_TYPES} from '../../devices.js';
import {fold} from '../../search.js';

// Each reader gives undefined for a cell that it does not know.

/** Every word has to be known, so a "dual check" is never taken for a double check. */
const TYPES = {
  RPZ: /^(rp|rpz|rpzd|rpza|rpzv|rpa|rpba|rpbp|rpp|rppa|rpbd|reducedpressure(zone|principle)?)$/,
  DC: /^(dc|dcv|dcva|dca|dblcheck|doublecheck)$/,
  PVB: /^(pvb|pvba|pressurevacuumbreaker)$/,
  SVB: /^(svb|svba|spvb|srvb|srpvb|spill(resistant|proof)(pvb|(pressure)?vacuumbreaker)?)$/,
  DCDA: /^(dcda|dcdc|dcd|ddc|ddcv|ddcva|dcdva|dcdetector|doublecheckdetector(check)?|doubledetectorcheck)$/,
  RPDA: /^(rpda|rpdc|rpzda|rpz?detector|reducedpressure(zone|principle)?detector(check)?)$/,
  SC: /^(sc|scv|scva|scvt|singlecheck)$/,
  SCDA: /^(scda|scdat|singlecheckdetector)$/,
  AG: /^(ag|rag|rbt|airgap(orbreaktank)?|breaktank)$/,
  AVB: /^(avb|atmosphericvacuumbreaker)$/,
  OTHER:
    /^(other|duc|dualcheck|hbvb|hcvb|hose(bibb?|connection)vacuumbreaker)$/,
};

const FILLER =
  /\b(assembly|backflow|bf|bfp|device|valve|preventer|prevention|registered|testable)\b|[\s._-]/g;

const TYPE_TWO = /^type(ii|2)|(type)?(ii|2)$/;

function findType(key) {
  const bare = key.replace(TYPE_TWO, '');
  const type = Object.keys(TYPES).find(it => TYPES[it].test(bare));
  return bare === key ? type : DEVICE_TYPES.find(it => it === `${type}2`);
}

/** A code, a name, or both as in "RPZ (reduced pressure zone)". "D/C" and "DCDA (Type II)" are one name. */
export function readTypeCell(text) {
  const [type, ...others] = fold(text)
    .replace(/\b(\w)\/(?=\w\b)/g, '$1')
    .replace(/(\(| - )(type ii|type 2|ii)\)?$/, ' $2')
    .split(/[()/]| - /)
    .map(name => name.replace(FILLER, ''))
    .filter(Boolean)
    .map(findType);
  return others.every(other => other === type) ? type : undefined;
}

const byWord = meanings => text => {
  const word = fold(text).replace(/[.!]$/, '');
  return meanings.find(([pattern]) => pattern.test(word))?.[1];
};

const YES = /^(y|yes|true|1)$/;
const NO = /^(n|no|false|0)$/;

export const readHazardCell = byWord([
  [/^(h|hi|high|health|severe)( hazard| risk)?$/, 'high'],
  [/^(m|med|medium|mod|moderate)( hazard| risk)?$/, 'medium'],
  [/^(l|lo|low|minor|non[- ]?health)( hazard| risk)?$/, 'low'],
]);

const RATINGS = ['high', 'medium', 'moderate', 'low', 'severe', 'minor'];

/** The word, and each way to drop a letter of it. Words that are one slip apart share one of these. */
const listShortenings = word => [
  word,
  ...[...word].map((_, at) => word.slice(0, at) + word.slice(at + 1)),
];

const NEAR_RATINGS = new Set([...RATINGS, 'health'].flatMap(listShortenings));

/** Whether a cell holds a rating among other words, or is a mistyped one such as "Hgih". */
export function resemblesRating(text) {
  const words = fold(text)
    .split(/[^a-z]+/)
    .filter(word => !/^(hazard|risk|non|)$/.test(word));
  return words.length === 1
    ? listShortenings(words[0].slice(0, 20)).some(it => NEAR_RATINGS.has(it))
    : words.some(word => RATINGS.includes(word));
}

export const readYesNoCell = byWord([
  [YES, true],
  [/^x$/, true],
  [NO, false],
]);

const PASSED = {result: 'pass'};
const FAILED = {result: 'fail'};
const IN_SERVICE = {archived: false};
const REMOVED = {archived: true};

/** What the tester can say that an unknown word means, by its topic. */
export const MEANINGS = {
  type: keyBy(DEVICE_TYPES),
  result: {pass: PASSED, fail: FAILED, removed: REMOVED, none: {}},
};

export const toWordKey = (topic, text) => `${topic} ${fold(text)}`;

/** Lists mix these under "Result" and under "Status". */
const STANDINGS = [
  [/^(p|pass|passed|passing|ok|satisfactory)( after repairs?)?$/, PASSED],
  [/^(f|fail|failed|failing|unsatisfactory)( after repairs?)?$/, FAILED],
  [
    /^(active|in (service|use)|installed|existing|new|current|(non[- ]?)?compliant|(over|past )?due|due soon|scheduled|pending)$/,
    IN_SERVICE,
  ],
  [
    /^(inactive|removed|replaced|retired|archived|deleted|abandoned|decommissioned|disconnected|(out of|not in|removed from) (service|use))$/,
    REMOVED,
  ],
];

/** Gives `{result}` or `{archived}`. A yes or no answers "Passed". */
export const readResultCell = byWord([
  ...STANDINGS,
  [YES, PASSED],
  [NO, FAILED],
]);

/** The same, where a yes or no answers "Active". */
export const readStatusCell = byWord([
  ...STANDINGS,
  [YES, IN_SERVICE],
  [NO, REMOVED],
]);

// "Biannual" is left out: it is used both for 6 months and for 24.
const readIntervalWord = byWord([
  [/^(annual(ly)?|yearly|every year|once a year)$/, 12],
  [/^(semi[- ]?annual(ly)?|half[- ]yearly|twice a year)$/, 6],
  [/^(biennial(ly)?|every (other|second|two) years?|two years)$/, 24],
  [/^triennial(ly)?$/, 36],
  [/^quarterly$/, 3],
  [/^monthly$/, 1],
]);

const MONTHS_BY_UNIT = {m: 1, y: 12};

/** The months between tests. A bare number takes its unit from the heading. */
export function readIntervalCell(text, heading) {
  const [, count, unit] =
    /^(?:every )?(\d{1,3})[ -]?(?:(m|y)(?:o|os|onths?|onthly|r|rs|ears?|early)?)?$/.exec(
      fold(text).replace(/\.$/, ''),
    ) ?? [];
  if (!count) {
    return readIntervalWord(text);
  }
  const stated = unit ?? /(month|year)s/.exec(fold(heading))?.[0][0];
  // With no unit, "2" could be years, months or times a year.
  const likely = count === '1' ? 'y' : count >= 6 && 'm';
  const months = count * MONTHS_BY_UNIT[stated ?? likely];
  return months >= 1 && months <= 120 ? months : undefined;
}

export function readDaysCell(text) {
  const days = Number(/^(\d+)( days?)?$/i.exec(text)?.[1]);
  return days >= 1 && days <= 365 ? days : undefined;
}
