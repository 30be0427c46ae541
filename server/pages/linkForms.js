import * as z from 'zod';
import {findLink} from '../accounts/codes.js';
import {
  claimsAddress,
  confirmAddress,
  resetPassword,
} from '../accounts/links.js';
import {matchPassword} from '../accounts/passwords.js';
import {Refusal} from '../refusal.js';
import {errors} from '../wording.js';
import {FormClosed} from './FormClosed.js';
import {NEW_PASSWORD, PASSWORD} from './inputs.js';
import {pages} from './wording.js';

const query = z.object({code: z.string().max(100)});

async function requireLink(db, page, code) {
  const link = await findLink(db, page, code);
  if (!link) {
    throw new FormClosed(410, pages.expired[page]);
  }
  return link;
}

export const resetForm = {
  query,
  badQuery: pages.expired.reset,
  title: pages.reset,
  inputs: [{...NEW_PASSWORD, label: pages.newPassword}],
  links: [],
  done: pages.resetDone,
  async check({db}, {code}) {
    const link = await requireLink(db, 'reset', code);
    if (link.usedAt) {
      throw new FormClosed(410, pages.resetUsed);
    }
    return claimsAddress(link) && link.lastStamp > 0 && pages.resetSetsAside;
  },
  async submit({db}, {code, password}) {
    const link = await requireLink(db, 'reset', code);
    // A second tap finds the password that the first one set.
    if (
      !(await resetPassword(db, link, {code, password})) &&
      !(await matchPassword(db, {email: link.email, password}))
    ) {
      throw new FormClosed(410, pages.resetUsed);
    }
  },
};

async function requireUnconfirmed(db, code) {
  const link = await requireLink(db, 'verify', code);
  if (link.verifiedAt && link.email === link.accountEmail) {
    throw new FormClosed(200, pages.verifyDone);
  }
  return link;
}

// The password shows that the address's owner is the one who made the account.
export const verifyForm = {
  query,
  badQuery: pages.expired.verify,
  title: pages.verify,
  action: pages.verifyAction,
  inputs: [PASSWORD],
  links: ['/forgot'],
  done: pages.verifyDone,
  check: async ({db}, {code}) =>
    pages.verifyText((await requireUnconfirmed(db, code)).email),
  async submit({db}, {code, password}) {
    const link = await requireUnconfirmed(db, code);
    if (!(await matchPassword(db, {email: link.accountEmail, password}))) {
      throw new Refusal(401, errors.wrongPassword, {field: 'password'});
    }
    if (!(await confirmAddress(db, link, code))) {
      throw new FormClosed(410, pages.expired.verify);
    }
  },
};
