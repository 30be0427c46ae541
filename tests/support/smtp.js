import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

/** A real SMTP server on loopback. It keeps what it gets, and refuses those in `refusing`. */
export async function startSmtp() {
  const received = [];
  const refusing = new Set();
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: ({address}, session, done) =>
      done(refusing.has(address) ? new Error('No such mailbox') : null),
    async onData(stream, {envelope}, done) {
      received.push({
        ...(await simpleParser(stream)),
        recipients: envelope.rcptTo.map(it => it.address),
      });
      done();
    },
  });
  // A killed server leaves its connection half open, which is no fault of this one.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    received,
    refusing,
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`,
      MAIL_FROM: 'Reports <reports@firm.example>',
    },
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}

export const linkIn = mail => /http\S+/.exec(mail.text)[0];
