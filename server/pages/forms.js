import * as z from 'zod';
import {refusals, RETURN_ADDRESSES} from '../../domain/index.js';
import {email} from '../../domain/schemas/fields.js';
import {mailLink} from '../accounts/accountMail.js';
import {
  checkPassword,
  createAccount,
  findAccount,
  resetPassword,
  verifyAddress,
} from '../accounts/accounts.js';
import {issueCode} from '../accounts/codes.js';
import {PASSWORD_LENGTH} from '../limits.js';
import {Refusal} from '../refusal.js';
import {errors, pages} from '../wording.js';

const EMAIL = {
  name: 'email',
  label: pages.email,
  type: 'email',
  autocomplete: 'username',
  schema: email.transform(address => address.toLowerCase()),
};

const badLength = errors.passwordLength(PASSWORD_LENGTH);

const PASSWORD = {
  name: 'password',
  label: pages.password,
  type: 'password',
  autocomplete: 'current-password',
  schema: z.string(refusals.required).max(PASSWORD_LENGTH.max, badLength),
};

const NEW_PASSWORD = {
  ...PASSWORD,
  autocomplete: 'new-password',
  hint: pages.passwordHint(PASSWORD_LENGTH.min),
  schema: PASSWORD.schema.min(PASSWORD_LENGTH.min, badLength),
};

const FROM_APP = {
  query: z.object({
    client: z.enum(Object.keys(RETURN_ADDRESSES)),
    challenge: z.hash('sha256'),
  }),
  badQuery: errors.startFromApp,
};

const FROM_LINK = {
  query: z.object({code: z.string().max(100)}),
  badQuery: errors.linkExpired,
};

async function backToApp(db, account, {client, challenge}) {
  const code = await issueCode(db, 'signIn', account.id, challenge);
  return `${RETURN_ADDRESSES[client]}?code=${code}`;
}

/**
 * The hosted forms, by path. After `submit`, a form shows its `done` message
 * or, having none, sends the browser to the address that `submit` returned.
 */
export const FORMS = {
  '/sign-in': {
    ...FROM_APP,
    title: pages.signIn,
    inputs: [EMAIL, PASSWORD],
    links: ['/sign-up', '/forgot'],
    submit: async ({db}, input) =>
      backToApp(db, await checkPassword(db, input), input),
  },
  '/sign-up': {
    ...FROM_APP,
    title: pages.signUp,
    inputs: [EMAIL, NEW_PASSWORD],
    links: ['/sign-in'],
    async submit(context, input) {
      const account = await createAccount(context.db, input);
      if (context.mailer.configured) {
        // Recording never waits for mail. The app can ask for the link again.
        context.inBackground(mailLink(context, 'verify', account));
      }
      return backToApp(context.db, account, input);
    },
  },
  '/forgot': {
    ...FROM_APP,
    title: pages.forgot,
    action: pages.sendLink,
    inputs: [EMAIL],
    links: ['/sign-in'],
    done: [pages.linkSent, pages.linkSentBody],
    async submit(context, input) {
      if (!context.mailer.configured) {
        throw new Refusal(503, errors.noResetMail);
      }
      const account = await findAccount(context.db, input.email);
      if (account) {
        await mailLink(context, 'reset', account);
      }
    },
  },
  '/reset': {
    ...FROM_LINK,
    title: pages.reset,
    inputs: [{...NEW_PASSWORD, label: pages.newPassword}],
    links: [],
    done: [pages.resetDone, pages.resetDoneBody],
    submit: ({db}, input) => resetPassword(db, input),
  },
  // A button, so that a mail scanner which follows the link confirms nothing.
  '/verify': {
    ...FROM_LINK,
    title: pages.verify,
    action: pages.verifyAction,
    inputs: [],
    links: [],
    done: [pages.verifyDone, pages.verifyDoneBody],
    submit: ({db}, input) => verifyAddress(db, input),
  },
};
