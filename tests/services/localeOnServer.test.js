import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readTester, updateTester} from 'services/records/settings/tester';
import {reportMail} from '../../server/mail/reportMail.js';
import {digestNotifier} from '../../server/reminders/digest.js';
import {runReminderJob} from '../../server/reminders/job.js';
import {RecordStore} from '../../server/sync/store.js';
import {readPdfText} from '../support/pdf.js';
import {openPhone} from '../support/phone.js';
import {aChange, aReport, aWorld, toChanges} from '../support/samples.js';
import {serve, serveWithMail} from '../support/server.js';
import {enter, FROM_PHONE, PASSWORD, postForm} from '../support/signUp.js';
import {NOT_US} from '../support/usEnglish.js';

test('only the sign-up that makes an account takes the phone’s locale', async t => {
  const {url, signUp} = await serve(t);
  const fromUsPhone = (page, email) =>
    postForm(`${url}/${page}?${FROM_PHONE}&locale=en-US`, {
      email,
      password: PASSWORD,
    });
  const signIn = async (email, name) =>
    openPhone(await enter(url, 'sign-in', email), name, {baseURL: url});
  const readSynced = async phone => {
    await phone.sync();
    return readTester(phone.db);
  };

  await signUp('old@firm.example');
  await fromUsPhone('sign-in', 'old@firm.example');
  await fromUsPhone('sign-up', 'old@firm.example');
  const old = await signIn('old@firm.example', 'old');
  assert.equal((await readSynced(old)).locale, undefined);

  await fromUsPhone('sign-up', 'new@firm.example');
  const first = await signIn('new@firm.example', 'first');
  assert.equal((await readSynced(first)).locale, 'en-US');

  // A second phone saves the tester before it has received anything.
  const second = await signIn('new@firm.example', 'second');
  await updateTester(second.db, {name: 'Pat'});
  const {name, locale} = await readSynced(second);
  assert.deepEqual([name, locale], ['Pat', 'en-US']);

  await updateTester(second.db, {locale: 'en'});
  await second.sync();
  await fromUsPhone('sign-up', 'new@firm.example');
  assert.equal((await readSynced(first)).locale, 'en');
});

test('one server words each tester’s digest and report mail in their own English', async t => {
  const {db, context, smtp, signUp} = await serveWithMail(t);
  const [usMail, otherMail] = await Promise.all(
    ['en-US', 'en'].map(async (locale, place) => {
      const {account, push} = await signUp(`${place}@firm.example`, {
        verified: true,
      });
      const world = aWorld({
        tester: {id: account.id, locale, licenceExpiry: '2027-11-01'},
        customer: {contactName: 'Ana', phone: '555-010-2200'},
      });
      const report = aReport(world);
      await push([...toChanges(world), aChange('report', report)]);
      return reportMail(new RecordStore(db, account.id), {
        reportIds: [report.id],
      });
    }),
  );
  assert.match(usMail.subject, /Nov 2, 2026/);
  assert.match(readPdfText(usMail.attachments[0].content), /License number/);
  assert.match(otherMail.subject, /2 Nov 2026/);

  const notifier = digestNotifier(context.mailer);
  await runReminderJob({db, notifier, now: new Date('2027-10-20T12:00Z')});
  const [us, other] = [0, 1].map(
    place =>
      smtp.received.find(
        ({recipients, subject}) =>
          recipients[0] === `${place}@firm.example` &&
          /coming up/.test(subject),
      ).text,
  );
  assert.match(
    us,
    /license, valid until Nov 1, 2027.*Call Ana at .*Nov 2, 2027/s,
  );
  assert.doesNotMatch(us, NOT_US);
  assert.match(other, /licence, valid until 1 Nov 2027.*Call Ana on /s);
});
