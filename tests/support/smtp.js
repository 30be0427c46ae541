import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

const reply = (responseCode, text) =>
  Object.assign(new Error(text), {responseCode});

/**
 * A real SMTP server on loopback, which keeps what it gets in `received`. It
 * refuses the addresses in `refusing` for good, and those in `deferring` for now.
 * Its `fault` can be set to 'down', or to what it does with a message's data:
 * 'refuse', or keep it and then 'drop' or 'hang'. `options` go to smtp-server.
 */
export async function startSmtp(options) {
  const smtp = {
    received: [],
    refusing: new Set(),
    deferring: new Set(),
    fault: null,
  };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (session, done) =>
      done(smtp.fault === 'down' && reply(421, 'relay.internal is down')),
    onRcptTo: ({address}, session, done) =>
      done(
        (smtp.refusing.has(address) && reply(550, 'No such mailbox')) ||
          (smtp.deferring.has(address) && reply(452, 'Mailbox is full')),
      ),
    async onData(stream, {id, envelope}, done) {
      const mail = await simpleParser(stream);
      if (smtp.fault === 'refuse') {
        done(reply(554, 'Message refused'));
        return;
      }
      const recipients = envelope.rcptTo.map(it => it.address);
      smtp.received.push({...mail, recipients});
      if (smtp.fault === 'drop') {
        [...server.connections].find(it => it.id === id).close();
      } else if (smtp.fault !== 'hang') {
        done();
      }
    },
    ...options,
  });
  // A killed server leaves its connection half open, which is no fault of this one.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const {port} = server.server.address();
  return Object.assign(smtp, {
    port,
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${port}`,
      MAIL_FROM: 'Reports <reports@firm.example>',
    },
    stop: () => new Promise(resolve => server.close(resolve)),
  });
}

export const linkIn = mail => /http\S+/.exec(mail.text)[0];
