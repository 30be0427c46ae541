import mapValues from 'lodash/mapValues.js';

// A valve either `holds` a pressure, as a check valve does, or `opens` at one.
const holds = defaultPsi => ({kind: 'holds', defaultPsi});
const opens = defaultPsi => ({kind: 'opens', defaultPsi});

const REDUCED_PRESSURE = {cv1: holds(5), relief: opens(2), cv2: holds(1)};
const DOUBLE_CHECK = {cv1: holds(1), cv2: holds(1)};
const VACUUM_BREAKER = {airInlet: opens(1), cv: holds(1)};

/**
 * Every device type: its `valves` in the order of the test, with their default
 * limits. A detector type has a second, small assembly with the same valves on
 * a `bypass`. With a `reliefCheck`, each assembly's check valve 1 is compared
 * with its relief valve, and the type takes the pass options.
 */
const TYPES = {
  RPZ: {valves: REDUCED_PRESSURE, reliefCheck: true},
  DC: {valves: DOUBLE_CHECK},
  PVB: {valves: VACUUM_BREAKER},
  SVB: {valves: VACUUM_BREAKER},
  DCDA: {valves: DOUBLE_CHECK, bypass: true},
  RPDA: {valves: REDUCED_PRESSURE, reliefCheck: true, bypass: true},
};

const BYPASS_FIELDS = {
  cv1: 'bypassCv1',
  relief: 'bypassRelief',
  cv2: 'bypassCv2',
};

/** The name under which a report keeps this valve of this assembly. */
export const getField = (assembly, role) =>
  assembly === 'bypass' ? BYPASS_FIELDS[role] : role;

export const DEVICE_TYPES = Object.keys(TYPES);

export const hasBypass = type => Boolean(TYPES[type]?.bypass);

export const hasReliefCheck = type => Boolean(TYPES[type]?.reliefCheck);

export const listAssemblies = type =>
  hasBypass(type) ? ['main', 'bypass'] : ['main'];

/**
 * Each type's valves in form order, as `{field, assembly, role, kind, defaultPsi}`.
 * A valve's `role` is its twin's field in the main assembly, whose limit it shares.
 */
export const VALVES_BY_TYPE = mapValues(TYPES, ({valves}, type) =>
  listAssemblies(type).flatMap(assembly =>
    Object.entries(valves).map(([role, valve]) => ({
      ...valve,
      field: getField(assembly, role),
      assembly,
      role,
    })),
  ),
);

export const FIELDS_BY_TYPE = mapValues(VALVES_BY_TYPE, valves =>
  valves.map(valve => valve.field),
);

export const FIELDS = [...new Set(Object.values(FIELDS_BY_TYPE).flat())];

export const SHUT_OFFS = ['shutOff1', 'shutOff2'];

export const INSTALLATIONS = ['new', 'existing', 'replacement'];

export const HAZARDS = ['high', 'medium', 'low'];

/** Pipe sizes are nominal, so they come from this table and not from × 25.4. */
export const INCHES_BY_MM = {
  8: '¼',
  10: '⅜',
  15: '½',
  20: '¾',
  25: '1',
  32: '1¼',
  40: '1½',
  50: '2',
  65: '2½',
  80: '3',
  100: '4',
  150: '6',
  200: '8',
  250: '10',
  300: '12',
};

export const SIZES_MM = Object.keys(INCHES_BY_MM).map(Number);

/** Inches come first for a tester who works in psi. */
export const formatSize = (mm, unit) =>
  unit === 'psi'
    ? `${INCHES_BY_MM[mm]}" (${mm} mm)`
    : `${mm} mm (${INCHES_BY_MM[mm]}")`;
