import * as z from 'zod';
import {emailRequestSchema, emailSendSchema} from '../../domain/index.js';
import {deliverNext} from '../mail/delivery.js';
import {queueEmail, readSends} from '../mail/sends.js';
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
          alongside: z.array(changeSchema).optional(),
        }),
      },
    },
    async handler({account, params, body}) {
      const items = [{id: body.id, reportId: params.id}, ...body.alongside];
      const ids = items.map(({id}) => id);
      await queueEmail(context, account, {...body, items});
      await deliverNext(context, {accountId: account.id, sendId: body.id});
      const sends = await readSends(new RecordStore(db, account.id), ids);
      const [version, ...alongside] = ids.map(id =>
        presentVersion(sends[id], 1),
      );
      const {status, error} = version.record;
      return {status, error, version, ...(alongside.length > 0 && {alongside})};
    },
  });
}
