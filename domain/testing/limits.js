import isEmpty from 'lodash/isEmpty.js';
import isEqual from 'lodash/isEqual.js';
import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import pickBy from 'lodash/pickBy.js';
import {hasReliefCheck, VALVES_BY_TYPE} from '../devices.js';
import {convertLimit} from './pressure.js';

const DEFAULT_BUFFER_PSI = 3;

// These ids are the same on every phone, so that two edits of one limit meet as one record.

export const passOptionId = ({authorityId, deviceType}) =>
  authorityId ? `${authorityId}.${deviceType}` : deviceType;

export const passRuleId = rule => `${passOptionId(rule)}.${rule.field}`;

/** Of pass rules or options, those that one authority has for a type. With no authority, the tester's. */
export const listOwnRules = (records = [], {deviceType, authorityId = null}) =>
  records.filter(
    each =>
      each.deviceType === deviceType &&
      (each.authorityId ?? null) === authorityId,
  );

/** The tester's and then the authority's, so that the later record overrules. */
const listRulesInForce = (records, {deviceType, authorityId}) => [
  ...listOwnRules(records, {deviceType}),
  ...(authorityId ? listOwnRules(records, {deviceType, authorityId}) : []),
];

/** The least passing value of each field, in `unit`. */
export function limitsFor(settings) {
  const {deviceType, unit, passRules} = settings;
  const rules = keyBy(listRulesInForce(passRules, settings), 'field');
  return Object.fromEntries(
    VALVES_BY_TYPE[deviceType].map(({field, limitField, defaultPsi}) => {
      const rule = rules[limitField] ?? {minValue: defaultPsi, unit: 'psi'};
      return [field, convertLimit(rule.minValue, rule.unit, unit)];
    }),
  );
}

/** The pass options that are switched on, with the buffer in `unit`. */
export function optionsFor(settings) {
  const {deviceType, unit, passOptions} = settings;
  if (!hasReliefCheck(deviceType)) {
    return {};
  }
  const [usual, overruling] = listRulesInForce(passOptions, settings);
  const getOption = name => overruling?.[name] ?? usual?.[name];
  const buffer = getOption('buffer');
  return pickBy({
    cv2MarkOnly: getOption('cv2MarkOnly'),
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

/** The criteria by the `current` records. `limitsOf` names the authority, where they are not the tester's. */
export function getCurrentCriteria(deviceType, unit, current) {
  const {passRules, passOptions, authority} = current;
  const settings = {deviceType, unit, passRules, passOptions};
  const criteria = criteriaFor({...settings, authorityId: authority?.id});
  return isEqual(criteria, criteriaFor(settings))
    ? criteria
    : {...criteria, limitsOf: authority.name};
}

/** A type's limits as the tester sets them: a bypass valve that shares one is left out. */
export const editableLimitsFor = settings =>
  pick(
    limitsFor(settings),
    VALVES_BY_TYPE[settings.deviceType].map(valve => valve.limitField),
  );

export const getDefaultCriteria = (deviceType, unit) => ({
  limits: editableLimitsFor({deviceType, unit}),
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
