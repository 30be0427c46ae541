import * as z from 'zod';
import {challengeOf} from '../../domain/index.js';
import {mailLink} from '../accounts/accountMail.js';
import {redeemCode} from '../accounts/codes.js';
import {
  endSession,
  refreshSession,
  startSession,
} from '../accounts/sessions.js';
import {Refusal} from '../refusal.js';
import {errors} from '../wording.js';
import {BEARER, orSignIn, requireAccount, tokenOf} from './bearer.js';

const account = z.object({
  id: z.uuid(),
  email: z.string(),
  verified: z.boolean(),
});
const session = z.object({token: z.string(), account});

export async function sessionRoutes(app, context) {
  const {db} = context;
  const onRequest = requireAccount(db);

  app.post('/session', {
    schema: {
      summary: 'Swap the code from the sign-in page for a session',
      body: z.object({
        code: z.string().max(100),
        verifier: z.string().regex(/^[\w.~-]{43,128}$/),
      }),
      response: {200: session},
    },
    async handler({body}) {
      const challenge = challengeOf(body.verifier);
      const accountId = await redeemCode(db, 'signIn', body.code, challenge);
      if (!accountId) {
        throw new Refusal(401, errors.codeExpired);
      }
      return startSession(db, accountId);
    },
  });

  app.get('/session', {
    schema: {
      summary: 'Whose session this is',
      security: BEARER,
      response: {200: z.object({account})},
    },
    onRequest,
    handler: async request => ({account: request.account}),
  });

  app.post('/session/refresh', {
    schema: {
      summary: 'Swap a token, expired or not, for a new one',
      security: BEARER,
      response: {200: session},
    },
    handler: async request =>
      orSignIn(await refreshSession(db, tokenOf(request))),
  });

  app.delete('/session', {
    schema: {summary: 'Sign out', security: BEARER},
    async handler(request, reply) {
      await endSession(db, tokenOf(request));
      return reply.code(204).send();
    },
  });

  app.post('/account/verification', {
    schema: {
      summary: 'Mail the link that confirms the address',
      security: BEARER,
    },
    onRequest,
    async handler(request, reply) {
      await mailLink(context, 'verify', request.account);
      return reply.code(204).send();
    },
  });
}
