import mapValues from 'lodash/mapValues.js';

// A valve either `holds` a pressure, as a check valve does, or `opens` at one.
const holds = defaultPsi => ({kind: 'holds', defaultPsi});
const opens = defaultPsi => ({kind: 'opens', defaultPsi});

const REDUCED_PRESSURE = {cv1: holds(5), relief: opens(2), cv2: holds(1)};
const DOUBLE_CHECK = {cv1: holds(1), cv2: holds(1)};
const SINGLE_CHECK = {cv: holds(1)};
const VACUUM_BREAKER = {airInlet: opens(1), cv: holds(1)};

/**
 * Every device type, as its assemblies: the `main` one, and on a detector type a
 * small one on a `bypass`. Each has its valves in the order of the test, with
 * their default limits. A type with no assembly is inspected, with no gauge.
 */
const TYPES = {
  RPZ: {main: REDUCED_PRESSURE},
  DC: {main: DOUBLE_CHECK},
  PVB: {main: VACUUM_BREAKER},
  SVB: {main: VACUUM_BREAKER},
  DCDA: {main: DOUBLE_CHECK, bypass: DOUBLE_CHECK},
  RPDA: {main: REDUCED_PRESSURE, bypass: REDUCED_PRESSURE},
  DCDA2: {main: DOUBLE_CHECK, bypass: SINGLE_CHECK},
  RPDA2: {main: REDUCED_PRESSURE, bypass: SINGLE_CHECK},
  SC: {main: SINGLE_CHECK},
  SCDA: {main: SINGLE_CHECK, bypass: SINGLE_CHECK},
  AG: {},
  AVB: {},
  OTHER: {},
};

const BYPASS_FIELDS = {
  cv1: 'bypassCv1',
  relief: 'bypassRelief',
  cv2: 'bypassCv2',
  cv: 'bypassCv',
};

/** The name under which a report keeps this valve of this assembly. */
export const getField = (assembly, role) =>
  assembly === 'bypass' ? BYPASS_FIELDS[role] : role;

export const DEVICE_TYPES = Object.keys(TYPES);

/** A list of types shows these, and the others a tap further. */
export const COMMON_DEVICE_TYPES = ['RPZ', 'DC', 'PVB', 'SVB'];

export const hasBypass = type => Boolean(TYPES[type]?.bypass);

export const isInspected = type => Boolean(TYPES[type] && !TYPES[type].main);

export const hasGap = type => type === 'AG';

/** Whether the tester says what the device is, in its `typeName`. */
export const isNamedByTester = type => type === 'OTHER';

/** The assemblies whose check valve 1 is compared with a relief valve. */
export const listReliefAssemblies = type =>
  Object.keys(TYPES[type]).filter(assembly => TYPES[type][assembly].relief);

/** Only such a type takes the pass options. */
export const hasReliefCheck = type => Boolean(TYPES[type]?.main?.relief);

/**
 * Each type's valves in form order, as `{field, assembly, role, limitField, kind, defaultPsi}`.
 * A valve's `role` is its name within its assembly. A bypass valve shares the limit of
 * its counterpart in the main assembly, if it has one: `limitField` names whose limit it takes.
 */
export const VALVES_BY_TYPE = mapValues(TYPES, assemblies =>
  Object.entries(assemblies).flatMap(([assembly, valves]) =>
    Object.entries(valves).map(([role, valve]) => ({
      ...valve,
      field: getField(assembly, role),
      assembly,
      role,
      limitField: assemblies.main[role] ? role : getField(assembly, role),
    })),
  ),
);

export const FIELDS_BY_TYPE = mapValues(VALVES_BY_TYPE, valves =>
  valves.map(valve => valve.field),
);

export const FIELDS = [...new Set(Object.values(FIELDS_BY_TYPE).flat())];

export const SHUT_OFFS = ['shutOff1', 'shutOff2'];

export const INSTALLATIONS = ['new', 'existing', 'replacement'];

export const GAP_UNITS = ['mm', 'in'];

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
