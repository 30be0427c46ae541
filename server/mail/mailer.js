import nodemailer from 'nodemailer';
import {Refusal} from '../refusal.js';
import {errors} from '../wording.js';

const TIMEOUTS = {
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  socketTimeout: 30_000,
};

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

const listRefused = ({rejectedErrors = []}) =>
  rejectedErrors.map(({recipient, response, responseCode}) => ({
    address: recipient,
    cause: response,
    permanent: responseCode >= 500,
  }));

/** A message that the mail server did not say it had taken. */
export class MailError extends Refusal {
  constructor(error, wasHandedOver) {
    const mayHaveArrived = wasHandedOver && !error.responseCode;
    const explain = mayHaveArrived ? errors.mailUnanswered : errors.mailFailed;
    // A reply to STARTTLS makes no sense without our side of it.
    const reply = error.code !== 'ETLS' && error.response;
    super(502, explain(reply || error.message));
    /** The server got all of it, and then hung or dropped the connection. */
    this.mayHaveArrived = mayHaveArrived;
    /** The message or its recipients were refused for good. A wrong login or sender can be mended. */
    this.permanent =
      error.responseCode >= 500 && ['RCPT TO', 'DATA'].includes(error.command);
    /** Every recipient, if each was refused. */
    this.refused = listRefused(error);
  }
}

function createTransport(smtpUrl) {
  const url = new URL(smtpUrl);
  if (url.password && !LOOPBACK.test(url.hostname)) {
    url.searchParams.set('requireTLS', 'true');
  }
  // The message is read only once the server has agreed to take its data.
  return nodemailer
    .createTransport({url: url.href, ...TIMEOUTS})
    .use('stream', ({data, message}, done) => {
      message.processFunc(stream => stream.once('end', data.onHandedOver));
      done();
    });
}

/**
 * `send` resolves with an `{address, cause, permanent}` for each recipient that
 * the mail server refused, as long as it accepted one. Otherwise it rejects
 * with a MailError.
 */
export function createMailer({smtpUrl, mailFrom}) {
  const transport = smtpUrl && createTransport(smtpUrl);
  return {
    configured: Boolean(transport),
    async send(message) {
      if (!transport) {
        throw new Refusal(503, errors.noMail);
      }
      let wasHandedOver = false;
      const onHandedOver = () => (wasHandedOver = true);
      try {
        return listRefused(
          await transport.sendMail({...message, from: mailFrom, onHandedOver}),
        );
      } catch (error) {
        throw new MailError(error, wasHandedOver);
      }
    },
  };
}
