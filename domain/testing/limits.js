import isEmpty from 'lodash/isEmpty.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import {hasReliefCheck, VALVES_BY_TYPE} from '../devices.js';
import {convertLimit} from './pressure.js';

const DEFAULT_BUFFER_PSI = 3;

/** The same on every phone, so that two edits of one limit meet as one record. */
export const passRuleId = (deviceType, field) => `${deviceType}.${field}`;

/** The least passing value of each field, in `unit`. */
export function limitsFor({deviceType, unit, passRules = []}) {
  return Object.fromEntries(
    VALVES_BY_TYPE[deviceType].map(({field, role, defaultPsi}) => {
      const rule = passRules.find(
        each => each.deviceType === deviceType && each.field === role,
      ) ?? {minValue: defaultPsi, unit: 'psi'};
      return [field, convertLimit(rule.minValue, rule.unit, unit)];
    }),
  );
}

/** The pass options that are switched on, with the buffer in `unit`. */
export function optionsFor({deviceType, unit, passOptions = []}) {
  const {cv2MarkOnly, buffer} =
    passOptions.find(
      each => each.deviceType === deviceType && hasReliefCheck(deviceType),
    ) ?? {};
  return pickBy({
    cv2MarkOnly,
    buffer: buffer && convertLimit(buffer.value, buffer.unit, unit),
  });
}

export const isMarkOnly = ({role}, options) =>
  role === 'cv2' && Boolean(options?.cv2MarkOnly);

/**
 * What a test is judged by, and its report freezes: the `limits` of the valves
 * that have a reading and, if any is on, the `options`.
 */
export function criteriaFor(settings) {
  const options = optionsFor(settings);
  const limits = limitsFor(settings);
  for (const valve of VALVES_BY_TYPE[settings.deviceType]) {
    if (isMarkOnly(valve, options)) {
      delete limits[valve.field];
    }
  }
  return isEmpty(options) ? {limits} : {limits, options};
}

/** A type's limits as the tester sets them: those of its main assembly, which a bypass shares. */
export const mainLimitsFor = settings =>
  pick(
    limitsFor(settings),
    VALVES_BY_TYPE[settings.deviceType].map(valve => valve.role),
  );

export const getDefaultCriteria = (deviceType, unit) => ({
  limits: mainLimitsFor({deviceType, unit}),
  buffer: convertLimit(DEFAULT_BUFFER_PSI, 'psi', unit),
});

export function convertCriteria({limits, options}, from, to) {
  const convert = value => convertLimit(value, from, to);
  return pickBy({
    limits: mapValues(limits, convert),
    options: options?.buffer
      ? {...options, buffer: convert(options.buffer)}
      : options,
  });
}
