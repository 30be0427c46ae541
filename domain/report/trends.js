import last from 'lodash/last.js';
import {FIELDS_BY_TYPE} from '../devices.js';
import {convertLimit} from '../testing/pressure.js';

function toPoint({id, testDate, unit, readings, frozen}, field, shownIn) {
  const convert = value => value && convertLimit(value, unit, shownIn);
  const reading = readings[field];
  return {
    id,
    testDate,
    recorded: {reading, unit, limit: frozen.limits[field]},
    value: reading.didNotOpen ? null : convert(reading.value),
    limit: convert(frozen.limits[field]),
    verdict: frozen.verdicts[field],
  };
}

/**
 * Each valve of a type that has two standing readings or more, as `{field, unit, points}`.
 * A point keeps its own report's limit and verdict, and is drawn in the last one's unit.
 */
export const listTrends = ({standing}, deviceType) =>
  FIELDS_BY_TYPE[deviceType].flatMap(field => {
    const reports = standing.filter(it => field in it.frozen.limits);
    const unit = last(reports)?.unit;
    const points = reports.map(report => toPoint(report, field, unit));
    return points.length > 1 ? {field, unit, points} : [];
  });
