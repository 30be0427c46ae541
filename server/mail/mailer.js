import nodemailer from 'nodemailer';
import {Refusal} from '../refusal.js';
import {errors} from '../wording.js';

const TIMEOUTS = {
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  socketTimeout: 30_000,
};

/**
 * `send` resolves with the addresses that the mail server refused, each with
 * its cause, as long as it accepted one. Otherwise it rejects.
 */
export function createMailer({smtpUrl, mailFrom}) {
  const transport =
    smtpUrl && nodemailer.createTransport({url: smtpUrl, ...TIMEOUTS});
  return {
    configured: Boolean(transport),
    async send(message) {
      if (!transport) {
        throw new Refusal(503, errors.noMail);
      }
      try {
        const sent = await transport.sendMail({...message, from: mailFrom});
        return (sent.rejectedErrors ?? []).map(({recipient, response}) => ({
          address: recipient,
          cause: response,
        }));
      } catch (error) {
        throw new Refusal(
          502,
          errors.mailFailed(error.response ?? error.message),
        );
      }
    },
  };
}
