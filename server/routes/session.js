import * as z from 'zod';
import {makeChallenge} from '../../domain/index.js';
import {redeemSignInCode} from '../accounts/codes.js';
import {
  endSession,
  refreshSession,
  startSession,
} from '../accounts/sessions.js';
import {findSetAside} from '../accounts/setAside.js';
import {Refusal} from '../refusal.js';
import {errors} from '../wording.js';
import {BEARER, requireSession, requireAccount, readToken} from './bearer.js';

export const accountSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  verified: z.boolean(),
  formerId: z
    .uuid()
    .optional()
    .describe('The unconfirmed account that had this address before'),
});
const session = z.object({token: z.string(), account: accountSchema});

export async function sessionRoutes(app, {db, mailer}) {
  app.post('/session', {
    schema: {
      summary: 'Swap the code from the sign-in page for a session',
      body: z.object({
        code: z.string().max(100),
        verifier: z.string().regex(/^[\w.~-]{43,128}$/),
        earlierId: z
          .uuid()
          .optional()
          .describe('The account whose session was last refused on this phone'),
      }),
      response: {
        200: session.extend({earlierSetAside: z.boolean().optional()}),
      },
    },
    async handler({body}) {
      const challenge = makeChallenge(body.verifier);
      const accountId = await redeemSignInCode(db, body.code, challenge);
      if (!accountId) {
        throw new Refusal(401, errors.codeExpired);
      }
      return {
        ...(await startSession(db, accountId)),
        earlierSetAside:
          body.earlierId &&
          Boolean(await findSetAside(db, {id: body.earlierId})),
      };
    },
  });

  app.get('/session', {
    schema: {
      summary: 'Whose session this is',
      security: BEARER,
      response: {200: z.object({account: accountSchema, canMail: z.boolean()})},
    },
    onRequest: requireAccount(db),
    handler: async ({account}) => ({account, canMail: mailer.configured}),
  });

  app.post('/session/refresh', {
    schema: {
      summary: 'Swap a token, expired or not, for a new one',
      security: BEARER,
      response: {200: session},
    },
    handler: async request =>
      requireSession(await refreshSession(db, readToken(request))),
  });

  app.delete('/session', {
    schema: {summary: 'Sign out', security: BEARER},
    async handler(request, reply) {
      await endSession(db, readToken(request));
      return reply.code(204).send();
    },
  });
}
