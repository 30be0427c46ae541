import {listReliefAssemblies, VALVES_BY_TYPE} from '../devices.js';
import {joinParts} from '../naming.js';
import {BLANK_READING} from '../report/drafts.js';
import {measureMargin} from '../testing/assessment.js';
import {formatPressure} from '../testing/pressure.js';
import {printed, terms} from '../wording/index.js';

/** A reading in words, or '' when there is none. */
export function formatReading({value, didNotOpen}, unit) {
  if (didNotOpen) {
    return terms.marks.didNotOpen;
  }
  return value === null ? '' : formatPressure(value, unit);
}

const formatDifferential = (value, unit) =>
  formatPressure(value, printed.differentialUnits[unit]);

function describeValue({value, didNotOpen, closedTight}, kind, unit) {
  if (didNotOpen) {
    return terms.marks.didNotOpen;
  }
  if (value === null) {
    return printed.notRecorded;
  }
  const pressure = formatDifferential(value, unit);
  // A check valve that leaked did not hold.
  return kind === 'holds' && closedTight === false
    ? pressure
    : printed.readingByKind[kind](pressure);
}

function describeValve({field, kind}, {readings, unit, limits, verdicts}) {
  const reading = readings[field] ?? BLANK_READING;
  const measured = field in limits;
  return {
    label: terms.fields[field],
    value: measured ? describeValue(reading, kind, unit) : printed.markOnly,
    limit: measured ? formatDifferential(limits[field], unit) : '',
    mark: terms.seals[reading.closedTight] ?? '',
    verdict: verdicts[field],
  };
}

/** The buffer that was required, and what each assembly had. */
function describeBuffer({deviceType, readings, unit, options}) {
  const margins = listReliefAssemblies(deviceType).map(assembly => {
    const margin = measureMargin(readings, assembly);
    return (
      margin !== null &&
      printed.margins[assembly](formatDifferential(margin, unit))
    );
  });
  return joinParts(
    [printed.buffer(formatDifferential(options.buffer, unit)), ...margins],
    ' ',
  );
}

/**
 * One test's readings as a table. Its `note` gives the rules and the gauge
 * that the rows do not, and its `warnings` are those of a failed earlier test.
 * A failed earlier inspection has only the note.
 */
export function describeReadings(test) {
  const {title, note, warnings = [], deviceType, options, limitsOf} = test;
  return {
    title,
    rows: VALVES_BY_TYPE[deviceType].map(valve => describeValve(valve, test)),
    note: joinParts(
      [
        limitsOf && printed.limitsOf(limitsOf),
        options?.buffer && describeBuffer(test),
        note,
      ],
      ' ',
    ),
    warnings,
  };
}
