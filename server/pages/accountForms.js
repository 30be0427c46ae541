import * as z from 'zod';
import {LOCALES, RETURN_ADDRESSES} from '../../domain/index.js';
import {announceAddress, mailLink} from '../accounts/accountMail.js';
import {
  checkAddressAllowed,
  createAccount,
  findAccount,
} from '../accounts/accounts.js';
import {issueSignInCode} from '../accounts/codes.js';
import {deleteAccount, wasJustDeleted} from '../accounts/deletion.js';
import {storeFirstLocale} from '../accounts/firstLocale.js';
import {matchPassword} from '../accounts/passwords.js';
import {Refusal} from '../refusal.js';
import {errors} from '../wording.js';
import {FormClosed} from './FormClosed.js';
import {EMAIL, NEW_PASSWORD, PASSWORD} from './inputs.js';
import {pages} from './wording.js';

const FROM_APP = {
  query: z.object({
    client: z.enum(Object.keys(RETURN_ADDRESSES)),
    challenge: z.hash('sha256'),
    locale: z.enum(LOCALES).optional(),
  }),
  badQuery: pages.startFromApp,
};

const FROM_ANYWHERE = {query: FROM_APP.query.catch({})};

async function returnToApp(db, account, {client, challenge}) {
  const code = await issueSignInCode(db, account, challenge);
  return `${RETURN_ADDRESSES[client]}?code=${code}`;
}

async function requireAccount(db, input) {
  const account = await matchPassword(db, input);
  if (!account) {
    throw new Refusal(401, errors.wrongLogin, {field: 'password'});
  }
  return account;
}

export const signInForm = {
  ...FROM_APP,
  title: pages.signIn,
  inputs: [EMAIL, PASSWORD],
  links: ['/sign-up', '/forgot'],
  submit: async ({db}, input) =>
    returnToApp(db, await requireAccount(db, input), input),
};

function checkSignUpOpen({settings}) {
  if (settings.signUpClosed) {
    throw new FormClosed(403, pages.signUpClosed);
  }
}

export const signUpForm = {
  ...FROM_APP,
  title: pages.signUp,
  inputs: [EMAIL, NEW_PASSWORD],
  links: ['/sign-in', '/forgot'],
  check: checkSignUpOpen,
  async submit(context, input) {
    const {db, settings} = context;
    checkSignUpOpen(context);
    checkAddressAllowed(settings, input.email);
    const created = await createAccount(db, input);
    if (created) {
      await storeFirstLocale(db, created.id, input.locale);
      announceAddress(context, created);
    }
    // A second tap finds the account that the first one made.
    const account = created ?? (await matchPassword(db, input));
    if (!account) {
      throw new Refusal(409, errors.taken, {field: 'email'});
    }
    return returnToApp(db, account, input);
  },
};

export const forgotForm = {
  ...FROM_ANYWHERE,
  title: pages.forgot,
  action: pages.sendLink,
  inputs: [EMAIL],
  links: ['/sign-in'],
  done: pages.linkSent,
  doneLinks: ['/sign-in'],
  async submit(context, input) {
    if (!context.mailer.configured) {
      throw new Refusal(503, errors.noResetMail);
    }
    const account = await findAccount(context.db, input.email);
    if (account) {
      // A wait or a failure would show that the address has an account.
      context.inBackground(mailLink(context, 'reset', account));
    }
  },
};

// Google Play asks for a way to delete an account without the app.
export const deleteForm = {
  ...FROM_ANYWHERE,
  title: pages.deleteAccount,
  text: pages.deleteText,
  inputs: [EMAIL, PASSWORD],
  links: ['/forgot'],
  done: pages.deleted,
  async submit({db}, input) {
    try {
      await deleteAccount(db, (await requireAccount(db, input)).id);
    } catch (error) {
      // A second tap finds that the first one has deleted it.
      if (!(await wasJustDeleted(db, input.email))) {
        throw error;
      }
    }
  },
};
