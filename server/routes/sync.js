import * as z from 'zod';
import {PUSH_SIZE} from '../../domain/index.js';
import {PUSH_BYTES} from '../limits.js';
import {noteTimeZone} from '../reminders/timeZone.js';
import {changeSchema} from '../sync/check.js';
import {readEpoch} from '../sync/epoch.js';
import {checkChanges, pullJson, push} from '../sync/exchange.js';
import {RecordStore, withAccountLock} from '../sync/store.js';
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
});

const querystring = z.object({
  since: z.coerce
    .number()
    .int()
    .nonnegative()
    .default(0)
    .describe('The last cursor that the phone has stored'),
});

const state = {
  epoch: z.string().describe('Changes when the server is restored'),
  now: z.int().describe('The server’s clock, in milliseconds'),
};

const pushAnswer = z.object({
  ...state,
  cursor: z.int().nullable(),
  results: z.array(
    z.object({
      status: z.literal([200, 409, 422]),
      message: z.string().optional(),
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

export async function syncRoutes(app, {db}) {
  const stateNow = async () => ({epoch: await readEpoch(db), now: Date.now()});

  app.get('/sync', {
    schema: {
      summary: 'Pull a page of changes',
      security: BEARER,
      headers,
      querystring,
      response: {200: pullAnswer},
    },
    async handler({account, query, headers: sent}, reply) {
      await noteTimeZone(db, account, sent['x-time-zone']);
      const json = await pullJson(
        new RecordStore(db, account.id),
        query.since,
        await stateNow(),
      );
      return reply.type('application/json; charset=utf-8').send(json);
    },
  });

  app.post('/sync', {
    bodyLimit: PUSH_BYTES,
    schema: {
      summary: 'Push changes, each of which gets its own answer',
      security: BEARER,
      headers,
      querystring,
      // Each change is checked apart, so that a bad one holds up no other.
      body: z.object({
        changes: z.array(z.unknown().describe('As in a pull')).max(PUSH_SIZE),
      }),
      response: {200: pushAnswer},
    },
    async handler({account, query, body, headers: sent}) {
      const request = {
        checked: checkChanges(body.changes, account.id),
        since: query.since,
        source: sent['x-device-id'],
      };
      const answer = await withAccountLock(db, account.id, store =>
        push(store, request),
      );
      return {...answer, ...(await stateNow())};
    },
  });
}
