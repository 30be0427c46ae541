import {mails} from '../wording.js';
import {spend} from './allowances.js';
import {issueLink} from './codes.js';

/** Mails an account its 'reset' or 'verify' link. */
export async function mailLink({db, mailer, publicUrl}, purpose, account) {
  await spend(db, 'accountMail', account.id);
  const link = await issueLink(db, purpose, account.id, publicUrl());
  await mailer.send({to: [account.email], ...mails[purpose](link)});
}
