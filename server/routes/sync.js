import {RECORD_FORMAT} from '../../domain/index.js';
import {PUSH_BYTES} from '../limits.js';
import {Refusal} from '../refusal.js';
import {saveTimeZone} from '../reminders/timeZone.js';
import {withAccountLock} from '../sync/accountLock.js';
import {knowsCheckpoint, readCheckpoint} from '../sync/checkpoints.js';
import {readEpoch} from '../sync/epoch.js';
import {checkChanges, pageJson, pull, push} from '../sync/exchange.js';
import {MAX_NESTING, nestsTooDeep} from '../sync/nesting.js';
import {readSnapshot} from '../sync/snapshot.js';
import {RecordStore} from '../sync/store.js';
import {refusals} from '../sync/wording.js';
import {pullSchema, pushSchema, snapshotSchema} from './syncSchemas.js';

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

  // An older app would misread today's records.
  app.addHook('onRequest', async ({headers}) => {
    if (headers['x-record-format'] < RECORD_FORMAT) {
      throw new Refusal(426, refusals.olderApp);
    }
  });

  /** Whether the caller has seen a history that the server no longer has. */
  const isRestored = async ({account, query: {epoch, checkpoint}}) =>
    (Boolean(epoch) && epoch !== (await readEpoch(db))) ||
    !(await knowsCheckpoint(db, account.id, checkpoint));

  /** Read after the records, so that the checkpoint covers them. */
  const readState = async request => ({
    epoch: await readEpoch(db),
    now: Date.now(),
    format: RECORD_FORMAT,
    checkpoint: await readCheckpoint(db, request.account.id),
    restored: await isRestored(request),
  });

  const sendPage = readPage => async (request, reply) => {
    const {account, query, headers: sent} = request;
    await saveTimeZone(db, account, sent['x-time-zone']);
    const page = await readPage(new RecordStore(db, account.id), query);
    return reply
      .type('application/json; charset=utf-8')
      .send(pageJson(page, await readState(request)));
  };

  app.get('/sync', {schema: pullSchema}, sendPage(pull));
  app.get('/sync/snapshot', {schema: snapshotSchema}, sendPage(readSnapshot));

  app.post('/sync', {
    bodyLimit: PUSH_BYTES,
    schema: pushSchema,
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
          since: query.since,
          installationId: sent['x-device-id'],
        }),
      );
      return {...answer, ...(await readState(request))};
    },
  });
}
