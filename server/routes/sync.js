import * as z from 'zod';
import {PUSH_SIZE, RECORD_FORMAT} from '../../domain/index.js';
import {PUSH_BYTES} from '../limits.js';
import {Refusal} from '../refusal.js';
import {noteTimeZone} from '../reminders/timeZone.js';
import {withAccountLock} from '../sync/accountLock.js';
import {changeSchema} from '../sync/check.js';
import {knowsCheckpoint, readCheckpoint} from '../sync/checkpoints.js';
import {readEpoch} from '../sync/epoch.js';
import {checkChanges, pageJson, pull, push} from '../sync/exchange.js';
import {MAX_NESTING, nestsTooDeep} from '../sync/nesting.js';
import {RecordStore} from '../sync/store.js';
import {refusals} from '../sync/wording.js';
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
    .default(1)
    .describe('The newest record format that the caller knows'),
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
  .default(
    'tester,passRule,authority,gauge,customer,site,device,report,emailSend',
  )
  .describe('The record types that the caller wants, with commas between');

const state = {
  epoch: z.string().describe('Changes when the server is restored'),
  now: z.int().describe('The server’s clock, in milliseconds'),
  format: z.int().optional().describe('The server’s record format'),
  checkpoint: z.int().optional(),
  restored: z
    .boolean()
    .optional()
    .describe('The server has lost writes that the phone’s checkpoint covers'),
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

/** Refuses deep nesting before Fastify's own parser gets the body. */
function limitNesting(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'buffer'},
    (request, bytes, done) =>
      nestsTooDeep(bytes)
        ? done(new Refusal(413, refusals.tooDeep(MAX_NESTING)))
        : parseJson(request, bytes.toString(), done),
  );
}

export async function syncRoutes(app, {db}) {
  limitNesting(app);

  /** Whether the caller has seen a history that the server no longer has. */
  const isRestored = async ({account, query: {epoch, checkpoint}}) =>
    (Boolean(epoch) && epoch !== (await readEpoch(db))) ||
    !(await knowsCheckpoint(db, account.id, checkpoint));

  /** Read after the records, so that the checkpoint covers them. */
  async function readState(request) {
    const {account, headers: sent} = request;
    const always = {epoch: await readEpoch(db), now: Date.now()};
    return sent['x-record-format'] === 1
      ? always
      : {
          ...always,
          format: RECORD_FORMAT,
          checkpoint: await readCheckpoint(db, account.id),
          restored: await isRestored(request),
        };
  }

  app.get('/sync', {
    schema: {
      summary: 'Pull a page of changes',
      security: BEARER,
      headers,
      querystring: querystring.extend({types}),
      response: {200: pullAnswer},
    },
    async handler(request, reply) {
      const {account, query, headers: sent} = request;
      await noteTimeZone(db, account, sent['x-time-zone']);
      const page = await pull(new RecordStore(db, account.id), {
        since: query.since,
        types: query.types.split(','),
        format: sent['x-record-format'],
      });
      return reply
        .type('application/json; charset=utf-8')
        .send(pageJson(page, await readState(request)));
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
    async handler(request) {
      const {account, query, body, headers: sent} = request;
      // It may be a late request, whose conflicts were settled in the history that is gone.
      if (await isRestored(request)) {
        return {results: [], cursor: null, ...(await readState(request))};
      }
      const format = sent['x-record-format'];
      const checked = await checkChanges(body.changes, {
        accountId: account.id,
        format,
      });
      const answer = await withAccountLock(db, account.id, store =>
        push(store, {
          checked,
          format,
          since: query.since,
          installationId: sent['x-device-id'],
        }),
      );
      return {...answer, ...(await readState(request))};
    },
  });
}
