import * as z from 'zod';
import {emailRequestSchema, emailSendSchema} from '../../domain/index.js';
import {deliverNext} from '../mail/delivery.js';
import {queueSend, readSend} from '../mail/sends.js';
import {changeSchema} from '../sync/check.js';
import {presentVersion} from '../sync/exchange.js';
import {RecordStore} from '../sync/store.js';
import {BEARER} from './bearer.js';

export async function emailRoutes(app, context) {
  const {db} = context;
  app.post('/reports/:id/email', {
    schema: {
      summary:
        'Email a completed report. Repeating a request sends nothing more; a higher attempt retries a failed one.',
      security: BEARER,
      params: z.object({id: z.uuid()}),
      body: emailRequestSchema,
      response: {
        200: z.object({
          status: emailSendSchema.shape.status,
          error: z.string().nullable(),
          version: changeSchema,
        }),
      },
    },
    async handler({account, params, body}) {
      await queueSend(context, account, {...body, reportId: params.id});
      await deliverNext(context, {accountId: account.id, sendId: body.id});
      const version = await readSend(new RecordStore(db, account.id), body.id);
      return {
        status: version.record.status,
        error: version.record.error,
        version: presentVersion(version, 1),
      };
    },
  });
}
