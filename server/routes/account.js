import * as z from 'zod';
import {
  deletionSchema,
  emailChangeSchema,
  passwordChangeSchema,
} from '../../domain/account.js';
import {announceAddress, mailConfirmation} from '../accounts/accountMail.js';
import {
  changeEmail,
  changePassword,
  checkAddressAllowed,
} from '../accounts/accounts.js';
import {deleteAccount} from '../accounts/deletion.js';
import {matchPassword} from '../accounts/passwords.js';
import {describeAccount} from '../accounts/sessions.js';
import {Refusal} from '../refusal.js';
import {errors} from '../wording.js';
import {BEARER, readToken} from './bearer.js';
import {accountSchema} from './session.js';

/** What a signed-in tester can do to the account itself. */
export async function accountRoutes(app, context) {
  const {db, settings} = context;

  // Not a 401, which would tell the app that its session is over.
  async function requirePassword({account, body}) {
    if (!(await matchPassword(db, {...body, email: account.email}))) {
      throw new Refusal(403, errors.wrongPassword);
    }
  }

  app.post('/account/verification', {
    schema: {
      summary: 'Mail the link that confirms the address',
      security: BEARER,
    },
    async handler({account}, reply) {
      await mailConfirmation(context, account);
      return reply.code(204).send();
    },
  });

  app.post('/account/email', {
    schema: {
      summary: 'Change the address, or ask to if it is confirmed',
      security: BEARER,
      body: emailChangeSchema,
      response: {200: z.object({account: accountSchema})},
    },
    preHandler: requirePassword,
    async handler({account, body}) {
      checkAddressAllowed(settings, body.email);
      const changed = await changeEmail(context, account.id, body.email);
      announceAddress(context, changed);
      return {account: describeAccount(changed)};
    },
  });

  app.post('/account/password', {
    schema: {
      summary: 'Change the password, and end every other session',
      security: BEARER,
      body: passwordChangeSchema,
    },
    preHandler: requirePassword,
    async handler(request, reply) {
      const {account, body} = request;
      await changePassword(
        db,
        account.id,
        body.newPassword,
        readToken(request),
      );
      return reply.code(204).send();
    },
  });

  app.post('/account/deletion', {
    schema: {
      summary: 'Delete the account and all its records',
      security: BEARER,
      body: deletionSchema,
    },
    preHandler: requirePassword,
    async handler({account}, reply) {
      await deleteAccount(db, account.id);
      return reply.code(204).send();
    },
  });
}
