/** The pressure fields of each device type, in form order. */
export const FIELDS_BY_TYPE = {
  RPZ: ['cv1', 'relief', 'cv2'],
  DC: ['cv1', 'cv2'],
  PVB: ['airInlet', 'cv'],
  SVB: ['airInlet', 'cv'],
};

export const DEVICE_TYPES = Object.keys(FIELDS_BY_TYPE);

export const FIELDS = ['cv1', 'relief', 'cv2', 'airInlet', 'cv'];

/** A check valve has to hold. The other valves have to open. */
export const isCheckValve = field => field.startsWith('cv');

export const SHUT_OFFS = ['shutOff1', 'shutOff2'];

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

export const formatSize = mm => `${mm} mm (${INCHES_BY_MM[mm]}")`;
