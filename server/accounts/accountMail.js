import {MailError} from '../mail/mailer.js';
import {Refusal} from '../refusal.js';
import {errors, mails} from '../wording.js';
import {issueLink, withdrawLink} from './codes.js';
import {sendForAccount, sendLinkMail} from './mailAllowances.js';

/** Mails a 'reset' or 'verify' link to `account.email`. */
export async function mailLink(context, purpose, account) {
  const {db, log, publicUrl} = context;
  const link = publicUrl() + (await issueLink(db, purpose, account));
  try {
    await sendLinkMail(context, account.email, mails[purpose](link));
  } catch (error) {
    if (!error.mayHaveArrived) {
      await withdrawLink(db, link);
    }
    if (error instanceof MailError) {
      // Anyone can ask for a link, and the relay's reply is not theirs to read.
      log.error(error);
      throw new Refusal(502, errors.linkNotSent);
    }
    throw error;
  }
}

export const mailConfirmation = (context, {id, email, pendingEmail}) =>
  mailLink(context, 'verify', {id, email: pendingEmail ?? email});

/** Recording never waits for mail, so this does not. The app can ask for the link again. */
export function announceAddress(context, account) {
  const {email, pendingEmail, verifiedAt} = account;
  if (context.mailer.configured && (pendingEmail || !verifiedAt)) {
    context.inBackground(mailConfirmation(context, account));
  }
  if (pendingEmail) {
    // Not counted as a link, since anyone can use those up with Forgot password.
    const notice = mails.addressChange(pendingEmail, context.publicUrl());
    context.inBackground(
      sendForAccount(context, account, {...notice, to: [email]}),
    );
  }
}
