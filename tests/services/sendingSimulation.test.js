import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readDelivery} from 'services/records/sending/deliveries';
import {listToFileIds} from 'services/records/sending/filing';
import {readRecord} from 'services/storage/reads';
import {randomFrom} from '../support/random.js';
import {twoPhones} from '../support/twoPhones.js';
import {openOffice} from './simulation/office.js';

const SEEDS = Number(process.env.SEEDS ?? 2);
const ROUNDS = 3;
const STEPS = 20;

const HAS_IT = ['sent', 'oldAddress', 'filed'];

/** Every "has it", "filed" and To file on a phone, against the mail server's own log. */
async function checkPhone({db}, office) {
  for (const report of office.reports) {
    const {id, deviceId, tag} = report;
    const device = await readRecord(db, 'device', office.getKept(deviceId));
    const {customerId, authorityId} = await readRecord(
      db,
      'site',
      device.siteId,
    );
    const {delivery, state} = await readDelivery(db, id);
    const holders = office.listHolders(report);
    assert.deepEqual(
      [
        tag,
        HAS_IT.includes(delivery.customer),
        HAS_IT.includes(delivery.authority),
      ],
      [tag, holders.includes(customerId), holders.includes(authorityId)],
    );
    assert.equal(
      (await listToFileIds(db, {authorityId})).includes(id),
      state === 'standing' && delivery.authority === 'none',
    );
  }
}

function checkMail({listArrivals, reports, getOwner, getKept, customerIds}) {
  const arrivals = listArrivals();
  const keys = arrivals.map(it => `${it.tag} ${it.address} ${it.withdrawn}`);
  assert.deepEqual(keys, [...new Set(keys)], 'Nothing arrives twice');
  for (const {tag, address} of arrivals) {
    const {madeFor} = reports.find(it => it.tag === tag);
    if (customerIds.includes(getOwner(address))) {
      assert.equal(
        getOwner(address),
        getKept(madeFor),
        'Nor at another customer',
      );
    }
  }
}

/** Whoever got any revision of a test has got the last word on it. */
async function checkHolders({db}, office) {
  for (const report of office.reports) {
    const {state} = await readDelivery(db, report.id);
    const told = office.listHolders(report);
    const untold = office
      .listOfTest(report)
      .filter(it => !told.includes(office.getOwner(it.address)));
    assert.deepEqual(state === 'replaced' ? [] : untold, []);
  }
}

for (let seed = 1; seed <= SEEDS; seed++) {
  test(`who has a report is what the mail server received, seed ${seed}`, async t => {
    const random = randomFrom(seed);
    const phones = await twoPhones(t);
    const office = await openOffice(phones, random);
    for (let round = 0; round < ROUNDS; round++) {
      for (let step = 0; step < STEPS; step++) {
        await random.pick(office.actions)(random.pick([phones.a, phones.b]));
      }
      await office.settle();
      await checkPhone(phones.a, office);
      await checkPhone(phones.b, office);
    }
    await office.sendAllOwed();
    await checkPhone(phones.b, office);
    await checkHolders(phones.b, office);
    checkMail(office);
    assert.ok(office.listArrivals().length > 0);
  });
}
