import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {newCorrection, OWED_GROUPS, plusDays} from 'domain/index';
import {buildHeader} from 'domain/schemas/header';
import merge from 'lodash/merge.js';
import {saveMerge} from 'services/records/merging/merge';
import {readCurrent} from 'services/records/reports/testing';
import {markFiled} from 'services/records/sending/filing';
import {
  cancelEmail,
  queueEmail,
  queueEmails,
  retryEmail,
} from 'services/records/sending/sending';
import {saveRecord, updateRecord} from 'services/storage/edits';
import {readRecords} from 'services/storage/reads';
import {aCustomer, aDevice, aDraft, aSite} from '../../support/samples.js';
import {
  AUTHORITY,
  complete,
  CUSTOMER,
  to,
  toGroups,
  withdraw,
} from '../../support/sending.js';
import {loseReplyOnce} from '../../support/twoPhones.js';

const TYPED = ['agent@typed.example', 'plumber@typed.example'];

const EVERYONE = toGroups(...OWED_GROUPS);

/** Each report prints a serial of its own, its tag, by which the mail server's log knows it. */
const readArrivals = ({recipients, attachments, subject, text}) =>
  attachments.flatMap(({filename}) => {
    const [tag] = /TAG\d+Z/.exec(filename);
    const lines = attachments.length > 1 ? text.split('\n') : [subject];
    const withdrawn = lines.some(
      it => it.includes(tag) && /withdrawn/i.test(it),
    );
    return recipients.map(address => ({tag, address, withdrawn}));
  });

/** What a tester does on two phones, as `actions`, with a plain model of whose each address is. */
export async function openOffice({a, b, world, server: {smtp}}, random) {
  const owners = {
    [CUSTOMER]: world.customer.id,
    [AUTHORITY]: world.authority.id,
  };
  const mergedInto = {};
  const customerIds = [world.customer.id];
  const reports = [];
  const filed = [];
  const withdrawn = new Set();

  const getKept = id => (mergedInto[id] ? getKept(mergedInto[id]) : id);
  const getOwner = address => getKept(owners[address] ?? address);
  const listArrivals = () => smtp.received.flatMap(readArrivals);
  const getModel = ({id}) => reports.find(it => it.id === id);

  const listOfTest = ({first}) =>
    listArrivals().filter(({tag}) =>
      reports.some(it => it.tag === tag && it.first === first),
    );

  /** To have a withdrawn report is to have been told that it is. */
  function listHolders(report) {
    const got = withdrawn.has(report.first)
      ? listOfTest(report).filter(it => it.withdrawn)
      : [...listArrivals(), ...filed].filter(it => it.tag === report.tag);
    return got.map(it => it.authorityId ?? getOwner(it.address));
  }

  function newAddress(partyId) {
    const address = `party${Object.keys(owners).length}@mail.example`;
    owners[address] = partyId;
    return address;
  }

  const pick = async ({db}, type, rest = '') =>
    random.pick(await readRecords(db, type, `${rest} ORDER BY rowid`));

  const onRecord = (type, rest) => act => async phone => {
    const record = await pick(phone, type, rest);
    return record && act(phone.db, record, phone);
  };
  const onReport = onRecord('report', "AND state = 'standing'");

  async function addReport(db, draft, madeFor, first) {
    const tag = `TAG${reports.length}Z`;
    const tagged = merge({}, draft, {
      frozen: {header: {device: {serial: tag}}},
    });
    const {id, deviceId} = await complete(db, tagged);
    reports.push({id, deviceId, tag, madeFor, first: first ?? tag});
  }

  async function testDevice(phone) {
    const current = await readCurrent(
      phone.db,
      (await pick(phone, 'device')).id,
    );
    const testDate = plusDays('2026-10-01', reports.length);
    const draft = aDraft({...world, ...current}, {testDate});
    const frozen = {header: buildHeader(current)};
    await addReport(phone.db, {...draft, frozen}, current.customer.id);
  }

  /** A phone pulls before it sends, so all that it sends goes to addresses that it holds. */
  async function sync(phone) {
    const before = smtp.received.length;
    await phone
      .sync()
      .catch(error => assert.match(error.message, /cannot be reached/));
    phone.afterAnswer = null;
    const parties = [
      ...(await readRecords(phone.db, 'customer')),
      ...(await readRecords(phone.db, 'authority')),
    ];
    const inUse = parties.flatMap(it =>
      [it.email, it.otherEmails, it.reportEmail].flat(),
    );
    for (const address of smtp.received
      .slice(before)
      .flatMap(it => it.recipients)) {
      assert.ok(
        [...inUse, ...TYPED].includes(address),
        `${address} is no longer anyone’s`,
      );
    }
  }

  async function settle() {
    for (const phone of [a, b, a, b]) {
      await sync(phone);
    }
  }

  async function sendOwed({db}, isChosen = () => random.chance(0.6)) {
    const all = await readRecords(
      db,
      'report',
      "AND status = 'complete' ORDER BY rowid",
    );
    await queueEmails(db, all.filter(isChosen), EVERYONE);
  }

  const relink = (type, field, parent) =>
    onRecord(type)(async (db, {id}, phone) =>
      updateRecord(db, type, id, {[field]: (await pick(phone, parent)).id}),
    );

  const readdress = (type, field) =>
    onRecord(type)((db, {id}) =>
      updateRecord(db, type, id, {[field]: newAddress(id)}),
    );

  /** The other phone may still have work, and emails, for the merged record. */
  async function mergeTwo(phone) {
    await sync(phone);
    const type = random.pick(['customer', 'customer', 'site', 'device']);
    const [kept, merged] = [await pick(phone, type), await pick(phone, type)];
    if (kept.id !== merged.id) {
      await saveMerge(phone.db, {type, keptId: kept.id, otherId: merged.id});
      mergedInto[merged.id] = kept.id;
      await sync(phone);
    }
  }

  const actions = [
    mergeTwo,
    testDevice,
    sync,
    sync,
    sync,
    sendOwed,
    sendOwed,
    phone => {
      loseReplyOnce(phone, '/email');
      return sync(phone);
    },
    onReport(async (db, report) => {
      const address = random.pick(TYPED);
      const sends = await readRecords(db, 'emailSend', 'AND reportId = ?', [
        report.id,
      ]);
      if (!sends.some(it => it.recipients.includes(address))) {
        await queueEmail(db, report, to(address));
      }
    }),
    onReport((db, report) => {
      const {madeFor, first} = getModel(report);
      return addReport(
        db,
        newCorrection({id: randomUUID(), report}),
        madeFor,
        first,
      );
    }),
    onReport((db, report) => {
      withdrawn.add(getModel(report).first);
      return withdraw(db, report);
    }),
    onReport(async (db, report, phone) => {
      await sync(phone);
      const {authority} = await readCurrent(db, report.deviceId);
      await markFiled(db, [report], {filedOn: '2026-12-31', confirmation: ''});
      filed.push({tag: getModel(report).tag, authorityId: authority.id});
      await sync(phone);
    }),
    onRecord('emailSend', "AND status = 'queued'")(cancelEmail),
    onRecord('emailSend', "AND status = 'failed'")(retryEmail),
    readdress('customer', 'email'),
    readdress('authority', 'reportEmail'),
    relink('site', 'customerId', 'customer'),
    relink('site', 'authorityId', 'authority'),
    relink('device', 'siteId', 'site'),
    () => {
      const addresses = [...Object.keys(owners), ...TYPED];
      smtp.refusing = new Set(addresses.filter(() => random.chance(0.3)));
    },
  ];

  const authorityId = randomUUID();
  await saveRecord(a.db, 'authority', {
    id: authorityId,
    name: 'Westport',
    reportEmail: newAddress(authorityId),
  });
  for (const name of ['Pier Cafe', 'Bravo Hospital', 'Elm School']) {
    const customer = aCustomer({name});
    const site = aSite({customerId: customer.id, authorityId});
    customerIds.push(customer.id);
    await saveRecord(a.db, 'customer', {
      ...customer,
      email: newAddress(customer.id),
    });
    await saveRecord(a.db, 'site', site);
    await saveRecord(a.db, 'device', aDevice({siteId: site.id, serial: name}));
    await testDevice(a);
  }
  await settle();

  return {
    ...{actions, reports, customerIds},
    ...{settle, getKept, getOwner, listArrivals, listOfTest, listHolders},
    async sendAllOwed() {
      smtp.refusing.clear();
      await sendOwed(a, () => true);
      await settle();
    },
  };
}
