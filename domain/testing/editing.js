import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import {toLocalDay} from '../dates.js';
import {FIELDS} from '../devices.js';
import {BLANK_READING} from '../report/drafts.js';
import {NOTE_LENGTH} from '../schemas/fields.js';
import {underNamedAuthority} from '../schemas/header.js';
import {convertCriteria, getCurrentCriteria} from './limits.js';
import {readEntry} from './pressure.js';
import {formatTimeOfDay} from './time.js';

// Each function returns the draft with one edit made.

/** The same text for any two drafts whose readings and marks say the same. */
const summarizeReadings = ({unit, readings}) =>
  [
    unit,
    ...FIELDS.map(field => {
      const {value, closedTight, didNotOpen} = readings[field] ?? BLANK_READING;
      return [value, closedTight, didNotOpen].join();
    }),
  ].join(';');

/** An override speaks of particular readings, so it is on only while they stand. */
function changeReadings(draft, change) {
  const edited = {...draft, ...change};
  const overrideFor = draft.override
    ? summarizeReadings(draft)
    : draft.overrideFor;
  return overrideFor
    ? {
        ...edited,
        overrideFor,
        override: summarizeReadings(edited) === overrideFor,
      }
    : edited;
}

const changeReading = (draft, field, change) =>
  changeReadings(draft, {
    readings: {
      ...draft.readings,
      [field]: change(draft.readings[field] ?? BLANK_READING),
    },
  });

/** What was answered about a doubt holds only for the entry that it was asked of. */
const retype = (entry, text, unit) => ({
  ...omit(entry, 'kept'),
  ...readEntry(text, unit),
});

export const withReading = (draft, field, text) =>
  changeReading(draft, field, reading => ({
    ...retype(reading, text, draft.unit),
    didNotOpen: false,
  }));

export const withMark = (draft, field, closedTight) =>
  changeReading(draft, field, reading => ({...reading, closedTight}));

export const withDidNotOpen = (draft, field, didNotOpen) =>
  changeReading(draft, field, reading => ({...reading, didNotOpen}));

export const withLinePressure = (draft, text) => ({
  ...draft,
  linePressure: readEntry(text, draft.unit),
});

const GAP_UNIT_BY_UNIT = {psi: 'in', kPa: 'mm'};

export const withGap = (draft, gap) => ({
  ...draft,
  gap,
  gapUnit: draft.gapUnit ?? GAP_UNIT_BY_UNIT[draft.unit],
});

/** Settles the doubt about a reading or 'linePressure': it is `text`, whether typed or suggested. */
export function withDoubtAnswered(draft, field, text) {
  const answer = entry => ({
    ...entry,
    ...readEntry(text, draft.unit),
    kept: true,
  });
  return field === 'linePressure'
    ? {...draft, linePressure: answer(draft.linePressure)}
    : changeReading(draft, field, answer);
}

/** Sets the result to `overrideTo`, or with null leaves it as computed. The reason stays typed. */
export const withOverride = (draft, overrideTo) => ({
  ...omit(draft, 'overrideFor'),
  override: overrideTo !== null,
  overrideTo,
});

export const withRepair = (draft, repair) => ({
  ...draft,
  repairs: `${draft.repairs.trimEnd().replace(/[^.!?,;]$/u, '$&.')} ${repair}.`
    .trimStart()
    .slice(0, NOTE_LENGTH),
});

/** A new test's time came with Today, so another date clears it. A correction keeps its report's. */
export const withTestDate = (draft, testDate) =>
  testDate === draft.testDate
    ? draft
    : {...draft, testDate, ...(!draft.replacesId && {testTime: null})};

export function withToday(draft, now) {
  const dated = withTestDate(draft, toLocalDay(now));
  return dated.testTime || dated.replacesId
    ? dated
    : {...dated, testTime: formatTimeOfDay(now)};
}

/** A certification date belongs to one gauge, so another has to be confirmed. */
export const withGauge = (draft, gaugeId) =>
  gaugeId === draft.gaugeId ? draft : {...draft, gaugeId, gaugeCertDate: null};

const CRITERIA = ['limits', 'options'];

const getCriteriaNow = ({frozen}, unit, current) =>
  getCurrentCriteria(
    frozen.header.device.type,
    unit,
    underNamedAuthority(frozen.header, current),
  );

/** Whether a draft is judged by the limits and options that are set now. */
const hasCurrentCriteria = (draft, current) =>
  isEqual(
    pick(draft.frozen, CRITERIA),
    pick(getCriteriaNow(draft, draft.unit, current), CRITERIA),
  );

/** A correction's own limits in another unit. Those still set are read afresh, and so not rounded twice. */
const moveCriteria = (draft, unit, current) =>
  hasCurrentCriteria(draft, current)
    ? getCriteriaNow(draft, unit, current)
    : convertCriteria(draft.frozen, draft.unit, unit);

/** For numbers that were typed under the wrong unit: they stay as they are. */
export function withUnit(draft, unit, current) {
  if (unit === draft.unit) {
    return draft;
  }
  const {frozen, readings, linePressure} = draft;
  const reread = entry => retype(entry, entry.text, unit);
  return changeReadings(draft, {
    unit,
    readings: mapValues(readings, reread),
    linePressure: reread(linePressure),
    frozen: frozen.limits
      ? {...frozen, ...moveCriteria(draft, unit, current)}
      : frozen,
  });
}
