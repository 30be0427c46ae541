import {randomUUID} from 'node:crypto';
import * as z from 'zod';
import {emailRequestSchema, emailSendSchema} from '../../domain/index.js';
import {deliverNext} from '../mail/delivery.js';
import {addressReportSends} from '../mail/reportSends.js';
import {queueEmail, readSends} from '../mail/sends.js';
import {changeSchema} from '../sync/check.js';
import {presentVersion} from '../sync/exchange.js';
import {RecordStore} from '../sync/store.js';
import {BEARER} from './bearer.js';

/** The stored versions of the sends that were asked for, in that order. */
export async function presentSends(db, account, asked) {
  const ids = asked.map(({id}) => id);
  const sends = await readSends(new RecordStore(db, account.id), ids);
  return ids.map(id => presentVersion(sends[id]));
}

export async function emailRoutes(app, context) {
  const {db} = context;
  app.post('/reports/:id/email', {
    schema: {
      summary:
        'Email a completed report. Repeating a request sends nothing more; a new requestId retries a failed one.',
      security: BEARER,
      params: z.object({id: z.uuid()}),
      body: emailRequestSchema,
      response: {
        200: z.object({
          status: emailSendSchema.shape.status,
          error: z.string().nullable(),
          version: changeSchema,
          alongside: z.array(changeSchema).optional(),
        }),
      },
    },
    async handler({account, params, body}) {
      const {alongside: others, ...send} = body;
      const asked = [
        {id: send.id ?? randomUUID(), reportId: params.id},
        ...others,
      ].map(each => ({...send, ...each}));
      const emails = await queueEmail(context, account, {
        asked,
        address: addressReportSends,
      });
      for (const email of emails) {
        await deliverNext(context, email);
      }
      const [version, ...alongside] = await presentSends(db, account, asked);
      const {status, error} = version.record;
      return {status, error, version, ...(alongside.length > 0 && {alongside})};
    },
  });
}
