import uniq from 'lodash/uniq.js';
import {NOTE_LENGTH} from '../../schemas/fields.js';
import {fillBlanks} from './matching.js';

export const isBlank = value =>
  value === undefined || value === null || value.length === 0;

export const joinNotes = notes => uniq(notes.filter(Boolean)).join('\n');

/** One record's fields from several rows': the first value of each, and all the notes. */
export function mergeFields(rows, notesField) {
  const merged = rows.slice(1).reduce(fillBlanks, {...rows[0]});
  if (notesField) {
    const notes = joinNotes(rows.map(row => row[notesField]));
    merged[notesField] = notes.slice(0, NOTE_LENGTH);
  }
  return merged;
}
