import {fold} from '../search.js';

/** Every word has to be known, so "RPDA" and "DC detector" are never guessed at. */
const TYPES = {
  RPZ: /^(rp|rpz|rpzd|rpza|rpzv|rpa|rpba|rpbp|rpp|reducedpressure(zone|principle)?)$/,
  DC: /^(dc|dcv|dcva|dca|dblcheck|doublecheck)$/,
  PVB: /^(pvb|pvba|pressurevacuumbreaker)$/,
  SVB: /^(svb|svba|spvb|srvb|spill(resistant|proof)(pvb|(pressure)?vacuumbreaker)?)$/,
};

function typeOfName(name) {
  const key = fold(name)
    .replace(/\b(assembly|backflow|device|valve|preventer|prevention)\b/g, '')
    .replace(/[\s._-]/g, '');
  return Object.keys(TYPES).find(type => TYPES[type].test(key));
}

/** A code, a name, or both as in "RPZ (reduced pressure zone)". */
export function readTypeCell(text) {
  const [type, ...others] = text
    .split(/[()/]| - /)
    .filter(name => name.trim())
    .map(typeOfName);
  return others.every(other => other === type) ? type : undefined;
}

const byWord = meanings => text =>
  meanings.find(([pattern]) => pattern.test(fold(text)))?.[1];

export const readHazardCell = byWord([
  [/^(h|high|health)( hazard| risk)?$/, 'high'],
  [/^(m|med|medium|moderate)( hazard| risk)?$/, 'medium'],
  [/^(l|low|non[- ]?health)( hazard| risk)?$/, 'low'],
]);

export const readYesNoCell = byWord([
  [/^(y|yes|true|1|x)$/, true],
  [/^(n|no|false|0)$/, false],
]);
