import {randomUUID} from 'node:crypto';
import {newCorrection} from 'domain/index';
import {newWithdrawal, saveWithdrawal} from 'services/records/reports/reports';
import {completeDraft, readCurrent} from 'services/records/reports/testing';
import {readDelivery} from 'services/records/sending/deliveries';
import {edit, saveRecord} from 'services/storage/edits';
import {aDevice, aReport} from './samples.js';
import {twoPhones} from './twoPhones.js';

export const CUSTOMER = 'office@harbor.example';
export const AUTHORITY = 'backflow@water.example';

export const to = (...recipients) => ({recipients, message: ''});

export const toGroups = (...groups) => ({groups, message: ''});

/** Two phones and a mail server, with one report on phone `a`. */
export async function withReport(t, options) {
  const phones = await twoPhones(t, options);
  const {server, a, world} = phones;
  const report = aReport(world);
  await saveRecord(a.db, 'report', report);
  const read = ({db}) => readDelivery(db, report.id);
  return {
    ...phones,
    report,
    read,
    smtp: server.smtp,
    lastSend: async phone => (await read(phone)).sends[0],
    mailed: () => server.smtp.received.map(mail => mail.recipients),
  };
}

/** Stores a report for each of `count` new devices at the world's site. */
export async function addReports(db, world, count, fields) {
  const devices = Array.from({length: count}, (_, place) =>
    aDevice({siteId: world.site.id, serial: `S${place}`}),
  );
  const reports = devices.map(device => aReport({...world, device}, fields));
  await edit(db, () => [
    ...devices.map(record => ({type: 'device', record})),
    ...reports.map(record => ({type: 'report', record})),
  ]);
  return reports;
}

/** Completes a draft as the test form does, and gives the report. */
export const complete = async (db, draft) =>
  completeDraft(db, draft, await readCurrent(db, draft.deviceId));

export const correct = (db, report) =>
  complete(db, {
    ...newCorrection({id: randomUUID(), report}),
    comments: randomUUID(),
  });

export const withdraw = (db, report) =>
  saveWithdrawal(db, {...newWithdrawal(report), reason: 'Wrong device'});
