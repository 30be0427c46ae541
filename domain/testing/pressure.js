export const UNITS = ['kPa', 'psi'];

/** Above this, an entry is refused. */
export const MAX_PRESSURE = {kPa: 1000, psi: 145};

/** The end of a usual test gauge's scale. Above it, a report carries a warning. */
export const GAUGE_SCALE = {kPa: 103.4, psi: 15};

const KPA_PER_PSI = 6.894757;

// Two decimals at most, because "1,000" could mean one or a thousand.
const PLAIN_DECIMAL = /^(\d+([.,]\d{0,2})?|[.,]\d{1,2})$/;

/** Reads a typed pressure as `{value}` (null when blank) or `{error}`. */
export function parsePressure(text, unit) {
  const typed = text.trim();
  if (typed === '') {
    return {value: null};
  }
  const value = Number(typed.replace(',', '.'));
  return PLAIN_DECIMAL.test(typed) && value <= MAX_PRESSURE[unit]
    ? {value}
    : {error: 'checkEntry'};
}

/** A typed pressure as a draft holds it. One that cannot be read has no value. */
export const readEntry = (text, unit) => ({
  text,
  value: parsePressure(text, unit).value ?? null,
});

/** For limits and charts: a reading is judged as typed. It never gives zero, which every reading would pass. */
export function convertLimit(value, from, to) {
  if (from === to) {
    return value;
  }
  const converted = to === 'kPa' ? value * KPA_PER_PSI : value / KPA_PER_PSI;
  return Math.max(Math.round(converted * 10), 1) / 10;
}

export const formatDecimal = value =>
  Number.isInteger(value) ? value.toFixed(1) : String(value);

export const formatPressure = (value, unit) =>
  `${formatDecimal(value)} ${unit}`;
