import * as z from 'zod';
import {isDay} from '../dates.js';
import {refusals} from '../wording/index.js';

// The building blocks of every record. Each takes a value as a form holds it
// or as it is stored, and gives the stored form.

export const LINE_LENGTH = 200;
export const NOTE_LENGTH = 2000;

export const id = z.uuid(refusals.choose);

export const text = (max = LINE_LENGTH) =>
  z.string().trim().max(max, refusals.tooLong(max));

export const line = text().default('');
export const note = text(NOTE_LENGTH).default('');
export const requiredLine = text().min(1, refusals.required);

export const day = z.string(refusals.required).refine(isDay, refusals.day);

export const choice = values => z.literal(values, refusals.choose);

const isBlank = value =>
  value === undefined || (typeof value === 'string' && value.trim() === '');

/** Blank is stored as null. */
export const optional = schema =>
  z.preprocess(value => (isBlank(value) ? null : value), schema.nullable());

export const email = text(254).pipe(z.email(refusals.email));

export function wholeNumber(min, max) {
  const refusal = refusals.wholeNumber(min, max);
  return z.preprocess(
    value =>
      typeof value === 'string' && /^\s*\d+\s*$/.test(value)
        ? Number(value)
        : value,
    z.int(refusal).min(min, refusal).max(max, refusal),
  );
}

export const MAX_ALIASES = 50;

/** Stored notes have room for those of every merged record, since the server cannot ask anyone to shorten them. */
export const joinedNotes = text(MAX_ALIASES * NOTE_LENGTH).default('');

/** Of a record that can be merged; see merging/links.js. */
export const mergeFields = {
  mergedInto: optional(id),
  /** New with each merge into this record. It shows up an edit that did not know of that merge. */
  mergeId: optional(id),
  /** Other names, street addresses or serials by which a search or an import finds it. */
  aliases: z.array(text()).max(MAX_ALIASES).default([]),
};

/** "No longer a customer", said of a customer or a site. */
export const formerSchema = z.object({since: day, reason: requiredLine});
