import * as z from 'zod';
import {makeChallenge} from '../../domain/index.js';
import {redeemSignInCode} from '../accounts/codes.js';
import {
  endSession,
  explainEnding,
  refreshSession,
  startSession,
} from '../accounts/sessions.js';
import {RATE_LIMITS} from '../limits.js';
import {Refusal} from '../refusal.js';
import {readEpoch} from '../sync/epoch.js';
import {refusals} from '../sync/wording.js';
import {errors} from '../wording.js';
import {BEARER, requireSession, requireAccount, readToken} from './bearer.js';
import {toRateLimit} from './rateLimit.js';

export const accountSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  verified: z.boolean(),
  pendingEmail: z.string().nullable(),
  createdAt: z.int(),
});
const session = z.object({token: z.string(), account: accountSchema});

export async function sessionRoutes(app, {db, mailer}) {
  app.post('/session', {
    schema: {
      summary: 'Swap the code from the sign-in page for a session',
      body: z.object({
        code: z.string().max(100),
        verifier: z.string().regex(/^[\w.~-]{43,128}$/),
        earlierId: z.string().max(100).optional(),
      }),
      response: {200: session},
    },
    async handler({body}) {
      const challenge = makeChallenge(body.verifier);
      const accountId = await redeemSignInCode(db, body.code, challenge);
      if (!accountId) {
        throw new Refusal(401, errors.codeExpired);
      }
      // Only a 0.2.0 app names an earlier account, whose records it would hand to any other with the same address.
      if (body.earlierId && body.earlierId !== accountId) {
        throw new Refusal(426, refusals.olderApp);
      }
      return startSession(db, accountId);
    },
  });

  // The token is optional, because a phone that signed out has forgotten its own.
  app.get('/session/ending', {
    schema: {
      summary: 'Why a session is over: ended, deleted, setAside or unknown',
      querystring: z.object({accountId: z.uuid()}),
    },
    config: {rateLimit: toRateLimit(RATE_LIMITS.forms)},
    handler: async ({query, headers}) => ({
      reason: await explainEnding(db, query.accountId, readToken({headers})),
      epoch: await readEpoch(db),
    }),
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
