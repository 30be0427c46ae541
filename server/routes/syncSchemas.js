import * as z from 'zod';
import {PUSH_SIZE, TYPE_NAMES} from '../../domain/index.js';
import {changeSchema} from '../sync/check.js';
import {placeSchema} from '../sync/snapshot.js';
import {BEARER} from './bearer.js';

const headers = z.looseObject({
  'x-device-id': z
    .string()
    .regex(/^[\w-]{1,100}$/)
    .describe('Names the phone or browser'),
  'x-time-zone': z
    .string()
    .max(100)
    .optional()
    .describe('An IANA name; the reminder job goes by it'),
  'x-record-format': z.coerce
    .number()
    .int()
    .min(1)
    .optional()
    .describe('The caller’s record format. With none, its clocks are ignored.'),
});

const stamp = z.coerce.number().int().nonnegative().default(0);

const querystring = z.object({
  since: stamp.describe('The last cursor that the phone has stored'),
  checkpoint: stamp.describe('The last checkpoint that it was given'),
  epoch: z
    .string()
    .max(100)
    .optional()
    .describe('The last epoch that it was given'),
});

const types = z
  .string()
  .regex(/^[\w,]{1,2000}$/)
  .default(TYPE_NAMES.join())
  .transform(names => names.split(','))
  .describe('The record types that the caller wants, with commas between');

const state = {
  epoch: z.string().describe('Changes when the server is restored'),
  now: z.int().describe('The server’s clock, in milliseconds'),
  format: z.int().describe('The server’s record format'),
  checkpoint: z.int(),
  restored: z
    .boolean()
    .describe('The server has lost writes that the phone’s checkpoint covers'),
};

const pushAnswer = z.object({
  ...state,
  cursor: z.int().nullable(),
  results: z.array(
    z.object({
      status: z.literal([200, 409, 422]),
      message: z.string().optional(),
      parentErased: z
        .boolean()
        .optional()
        .describe(
          'A parent was deleted long ago. Write it again to bring it back.',
        ),
      version: changeSchema
        .optional()
        .describe('What the server holds, where that is not what was sent'),
    }),
  ),
});

const pullAnswer = z.object({
  ...state,
  cursor: z.int(),
  more: z.boolean(),
  changes: z.array(changeSchema),
});

const snapshotAnswer = z.object({
  ...state,
  cursor: z.int().describe('Pull from here once the snapshot has ended'),
  next: z.string().nullable().describe('The place of the next page'),
  total: z
    .int()
    .optional()
    .describe('On the first page: how many records there are'),
  changes: z.array(changeSchema),
});

export const pullSchema = {
  summary: 'Pull a page of changes',
  security: BEARER,
  headers,
  querystring: querystring.extend({types}),
  response: {200: pullAnswer},
};

export const snapshotSchema = {
  summary: 'Get a page of all records, for a new phone',
  security: BEARER,
  headers,
  querystring: querystring.extend({types, place: placeSchema.optional()}),
  response: {200: snapshotAnswer},
};

export const pushSchema = {
  summary: 'Push changes, each of which gets its own answer',
  security: BEARER,
  headers,
  querystring,
  // Each change is checked apart, so that a bad one holds up no other.
  body: z.object({
    changes: z.array(z.unknown().describe('As in a pull')).max(PUSH_SIZE),
  }),
  response: {200: pushAnswer},
};
