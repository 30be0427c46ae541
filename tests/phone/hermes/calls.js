import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import * as domain from '../../../domain/index.js';
import * as spreadsheets from '../../../domain/spreadsheets/index.js';

// This file runs on Hermes and on Node. What goes in and comes out is JSON.

const {RECORD_TYPES} = domain;

function makeCounter() {
  let count = 0;
  return () => `00000000-0000-4000-8000-${String(++count).padStart(12, '0')}`;
}

/** Besides these, a check can call any function of domain/index.js. */
const SCENARIOS = {
  findLocalDay: time => domain.toLocalDay(new Date(time)),

  planNotificationsAt: (time, options) =>
    domain.planNotifications({...options, now: new Date(time)}),

  checkRecord(type, record) {
    const {data, error} = RECORD_TYPES[type].schema.safeParse(record);
    return error ? domain.explainIssue(error) : data;
  },

  completeAndPrint(draft, world, time) {
    const report = RECORD_TYPES.report.schema.parse(
      domain.completeReport(draft, world, new Date(time)),
    );
    const description = domain.describeReport(report);
    return [
      report,
      domain.reportHtml(description, 'A <b> & “c”'),
      domain.reportText(description),
    ];
  },

  async importFile(base64, time) {
    const [table] = await spreadsheets.readTables(fromBase64(base64));
    const {records, problems, warnings} = await spreadsheets.previewImport(
      table,
      {},
      spreadsheets.NOTHING_STORED,
      {now: new Date(time), newId: makeCounter()},
    );
    return {records, problems, warnings};
  },
};

/** Makes each `[name, ...args]` in turn. `loadPdf` is the engine's own way to load that code. */
export async function makeCalls(calls, loadPdf) {
  const makePdf = async description =>
    toBase64(await (await loadPdf()).reportPdf(description));
  const functions = {...domain, ...SCENARIOS, makePdf};
  const answers = [];
  for (const [name, ...args] of calls) {
    answers.push(await functions[name](...args));
  }
  return JSON.stringify(answers);
}
