import mapKeys from 'lodash/mapKeys.js';
import omit from 'lodash/omit.js';
import partition from 'lodash/partition.js';
import {RECORD_TYPES} from '../schemas/recordTypes.js';

// What has its own input syncs on its own. So where a type stores several inputs
// in one value, edits and clocks go by its `parts`, as if each were a field.

const PREFIX = 'part.';

export const isPart = field => field.startsWith(PREFIX);

export function splitRecord(type, record) {
  const {parts} = RECORD_TYPES[type];
  return parts?.fields.every(field => field in record)
    ? {
        ...omit(record, parts.fields),
        ...mapKeys(parts.split(record), (value, name) => PREFIX + name),
      }
    : record;
}

export function joinRecord(type, split) {
  const {parts} = RECORD_TYPES[type];
  const [pieces, whole] = partition(Object.entries(split), ([field]) =>
    isPart(field),
  );
  const named = pieces.map(([field, value]) => [
    field.slice(PREFIX.length),
    value,
  ]);
  return parts && pieces.length > 0
    ? {...Object.fromEntries(whole), ...parts.join(Object.fromEntries(named))}
    : split;
}
