import assert from 'node:assert/strict';
import {test} from 'node:test';
import {writeDueNotice} from 'components/SiteDetail/dueNotice';
import {combineRecords, noticeWordingSchema} from 'domain/index';
import {lettersPdf} from 'domain/print/pdf/index';
import Papa from 'papaparse';
import {writeLetters} from 'services/letters';
import {noteContact} from 'services/records/due/contacts';
import {readDueSite} from 'services/records/due/dueSite';
import {planNotices} from 'services/records/due/notices';
import {updateTester} from 'services/records/settings/tester';
import {exportDueList} from 'services/records/spreadsheets/exportDueList';
import {edit, updateRecord} from 'services/storage/edits';
import {dueOn, setUp, TODAY, TOMORROW} from '../support/dueAccount.js';
import {makeHouses} from '../support/notices.js';
import {readPdfLayout, readPdfPages} from '../support/pdf.js';
import {aCustomer} from '../support/samples.js';

const DUE = '2027-02-03';
const LIST = {list: '2027-02', today: TODAY};

async function withHouses(customers, fields) {
  const account = await setUp(fields);
  const edits = makeHouses(customers.length, DUE, n => customers[n]);
  await edit(account.db, () => edits);
  const getId = (type, n) => edits.filter(it => it.type === type)[n].record.id;
  const write = ({letter}) =>
    writeLetters(account.db, letter, {...LIST, email: 'me@firm.example'});
  return {...account, getId, write};
}

test('the preview says who gets an email, a letter or nothing, and why', async () => {
  const {db, getId, book} = await withHouses([
    {},
    {email: null},
    {email: null, address: 'PO Box 9, Salem MA 01970'},
    {noNotices: true},
    {},
    {email: null},
  ]);
  await book(TOMORROW, {list: LIST.list, siteIds: [getId('site', 4)]});
  await updateRecord(db, 'site', getId('site', 5), {city: '', postcode: ''});
  const describe = ({email, letter, none}) =>
    [...email, ...letter, ...none]
      .map(
        it => `${it.customer.name} ${it.way} ${it.reason ?? it.to.join('/')}`,
      )
      .sort();
  assert.deepEqual(describe(await planNotices(db, LIST)), [
    'Owner 0 email owner0@home.example',
    'Owner 1 letter 2 Ash St/Eastport 02138',
    'Owner 2 letter PO Box 9/Salem MA 01970',
    'Owner 3 none noNotices',
    'Owner 4 none booked',
    'Owner 5 none noAddress',
  ]);
  assert.deepEqual(
    describe(await planNotices(db, {...LIST, siteIds: [getId('site', 3)]})),
    ['Owner 3 none noNotices'],
  );
  const withNoMail = {...LIST, siteIds: [getId('site', 0)], canMail: false};
  assert.deepEqual(describe(await planNotices(db, withNoMail)), [
    'Owner 0 letter 1 Ash St/Eastport 02138',
  ]);
});

test('“No notices” outlasts a merge, whichever customer is kept', () => {
  const pair = [aCustomer(), aCustomer({noNotices: true})];
  assert.equal(combineRecords('customer', ...pair).noNotices, true);
  assert.equal(combineRecords('customer', ...pair.reverse()).noNotices, true);
});

test('a list narrows to “Not told” and “Told, not booked” by this round’s contacts, and is exported so', async () => {
  const {db, getId, book, rows} = await withHouses([
    {name: '=1+1'},
    {},
    {},
    {},
  ]);
  const devices = [0, 1, 2].map(n => ({id: getId('device', n), dueKey: DUE}));
  await noteContact(db, {devices, way: 'letter', today: TODAY});
  await book(TOMORROW, {list: LIST.list, siteIds: [getId('site', 1)]});
  await updateRecord(db, 'device', getId('device', 2), dueOn('2027-02-25'));
  assert.deepEqual(await rows(LIST.list, {hideBooked: true, told: false}), [
    'S3 ×1',
    'S2 ×1',
  ]);
  const told = {hideBooked: true, told: true};
  assert.deepEqual(await rows(LIST.list, told), ['S0 ×1']);
  const read = async filter =>
    Papa.parse(await exportDueList(db, {...LIST, ...filter}), {
      header: true,
      skipEmptyLines: true,
    }).data;
  assert.deepEqual(
    (await read(told)).map(it => [it.Customer, it['Told on'], it['Told by']]),
    [["'=1+1", TODAY, 'letter']],
  );
  assert.deepEqual(
    (await read()).map(it => it['Booked for']),
    ['', TOMORROW, '', ''],
  );
});

test('one wording serves email, text and letter, and each says how to stop notices', async () => {
  const {db, getId, write} = await withHouses([
    {email: null, name: '{site} & Co'},
  ]);
  await updateTester(db, {
    noticeOpening: 'Dear {name}: {site} by {date}.',
    noticeClosing: 'It costs $1 <cash>.',
  });
  const site = await readDueSite(db, {...LIST, siteId: getId('site', 0)});
  for (const body of [
    ...['text', 'email'].map(way => writeDueNotice(site, way, TODAY).body),
    ...readPdfPages(await lettersPdf(await write(await planNotices(db, LIST)))),
  ]) {
    assert.match(
      body,
      /Dear \{site\} & Co: 1 Ash St by 3 Feb 2027\..*It costs \$1 <cash>\..*“No notices”/s,
    );
  }
  assert.match(
    noticeWordingSchema.safeParse({noticeOpening: 'Hi {nmae}'}).error.issues[0]
      .message,
    /^\{nmae\} cannot be filled in/,
  );
});

test('letters leave out who changed since the preview, and a long one numbers its sheets', async () => {
  const {db, world, getId, addDevice, write} = await withHouses(
    Array(3).fill({email: null}),
    {customer: {email: null}},
  );
  for (let n = 0; n < 40; n++) {
    await addDevice(`More${n}`, DUE, {id: getId('site', 0)});
  }
  const plan = await planNotices(db, LIST);
  await updateRecord(db, 'customer', getId('customer', 1), {noNotices: true});
  await updateRecord(db, 'site', getId('site', 2), {
    customerId: world.customer.id,
  });
  const written = await write(plan);
  const pages = readPdfPages(await lettersPdf(written));
  assert.deepEqual(
    [
      written.devices.length,
      pages.length,
      pages.join().match(/More\d+/g).length,
    ],
    [41, 2, 40],
  );
  assert.match(pages[1], /2 of 2 · Owner 0$/);
});

const MM = 72 / 25.4;

// Each is the part of the sheet that the window shows when the folded sheet rests in the envelope.
for (const [envelope, unit, width, {left, right, top, bottom}] of [
  ['#10', 'psi', 612, {left: 63, right: 315, top: 147, bottom: 228}],
  [
    'DL',
    'kPa',
    595,
    {left: 20 * MM, right: 100 * MM, top: 55 * MM, bottom: 79 * MM},
  ],
]) {
  test(`the window of a ${envelope} envelope shows the whole address and nothing else`, async () => {
    const long = {
      email: null,
      name: 'The Greater Eastport Harbor Laundry and Dry Cleaning Company',
      contactName: 'Zoë Müller',
      address: 'Accounts\nSuite 400\n1200 Commonwealth Ave\nBoston MA 02134',
    };
    const {db, write} = await withHouses([{email: null}, long], {
      tester: {unit, companyAddress: 'Line\n'.repeat(20)},
    });
    const pages = readPdfLayout(
      await lettersPdf(await write(await planNotices(db, LIST))),
    );
    const shown = pages.map(page => {
      const near = page.words.filter(
        it => it.yMax > top - 25 && it.yMin < bottom + 35,
      );
      assert.equal(Math.round(page.width), width);
      assert.ok(
        near.every(
          it =>
            it.xMin >= left &&
            it.xMax <= right &&
            it.yMin >= top &&
            it.yMax <= bottom,
        ),
      );
      return near.map(it => it.text).join(' ');
    });
    assert.deepEqual(shown.sort(), [
      'Owner 0 1 Ash St Eastport 02138',
      `Zoë Müller ${long.name} ${long.address.replaceAll('\n', ' ')}`,
    ]);
  });
}
