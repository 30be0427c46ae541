import * as z from 'zod';
import {noticesRequestSchema} from '../../domain/index.js';
import {PUSH_BYTES} from '../limits.js';
import {deliverNext} from '../mail/delivery.js';
import {queueEmail} from '../mail/sends.js';
import {changeSchema} from '../sync/check.js';
import {yieldToRequests} from '../yieldToRequests.js';
import {BEARER} from './bearer.js';
import {presentSends} from './email.js';

export async function noticeRoutes(app, context) {
  // By account, the end of its deliveries. The mail job takes over what a shutdown leaves.
  const turns = new Map();
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });

  async function deliver(emails) {
    for (const email of emails) {
      if (!isClosing) {
        await deliverNext(context, email).catch(error => app.log.error(error));
        await yieldToRequests();
      }
    }
  }

  function deliverInTurn({id}, emails) {
    const turn = Promise.resolve(turns.get(id))
      .then(() => deliver(emails))
      .then(() => turns.get(id) === turn && turns.delete(id));
    turns.set(id, turn);
    context.inBackground(turn);
  }

  app.post('/notices', {
    bodyLimit: PUSH_BYTES,
    schema: {
      summary:
        'Queue due notices. Sync tells how each went. Repeating a request sends nothing more; a new requestId retries a failed one.',
      security: BEARER,
      body: noticesRequestSchema,
      response: {200: z.object({versions: z.array(changeSchema)})},
    },
    async handler({account, body}) {
      const asked = body.notices.map(it => ({...it, reportId: null}));
      deliverInTurn(account, await queueEmail(context, account, {asked}));
      return {versions: await presentSends(context.db, account, asked)};
    },
  });
}
