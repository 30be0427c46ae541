import {parsePressure} from './pressure.js';
import {NOTE_LENGTH} from '../schemas/fields.js';
import {BLANK_READING} from '../report/drafts.js';

// Each function returns the draft with one edit made.

const typed = (text, unit) => ({
  text,
  value: parsePressure(text, unit).value ?? null,
});

/** An override speaks of particular readings, so a change to one clears it. */
const changeReading = (draft, field, change) => ({
  ...draft,
  readings: {
    ...draft.readings,
    [field]: {...BLANK_READING, ...draft.readings[field], ...change},
  },
  override: false,
  overrideReason: '',
});

export const withReading = (draft, field, text) =>
  changeReading(draft, field, {...typed(text, draft.unit), didNotOpen: false});

export const withMark = (draft, field, closedTight) =>
  changeReading(draft, field, {closedTight});

/** "Did not open" stands in place of the reading. */
export const withDidNotOpen = (draft, field, didNotOpen) =>
  changeReading(draft, field, {text: '', value: null, didNotOpen});

export const withLinePressure = (draft, text) => ({
  ...draft,
  linePressure: typed(text, draft.unit),
});

export const withRepair = (draft, repair) => ({
  ...draft,
  repairs: `${draft.repairs.trimEnd().replace(/[^.!?,;]$/u, '$&.')} ${repair}.`
    .trimStart()
    .slice(0, NOTE_LENGTH),
});

/** A certification date belongs to one gauge, so another has to be confirmed. */
export const withGauge = (draft, gaugeId) =>
  gaugeId === draft.gaugeId ? draft : {...draft, gaugeId, gaugeCertDate: null};

export const withHeader = (draft, header) => ({
  ...draft,
  frozen: {...draft.frozen, header},
});
