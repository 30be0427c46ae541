import {setImmediate as yieldToRequests} from 'node:timers/promises';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import noop from 'lodash/noop.js';
import {
  buildHistory,
  describeReport,
  formatMailSubject,
  joinParts,
  listFileNames,
  reportHtml,
  reportText,
  summaryHtml,
  summaryText,
} from '../../domain/index.js';
import {readKeptIds} from '../sync/keptIds.js';
import {mails} from '../wording.js';

async function readDescriptions(store, reportIds) {
  const byId = keyBy(await store.readRecords('report', reportIds), 'id');
  const reports = reportIds.map(id => byId[id]);
  const deviceIds = reports.map(it => it.deviceId);
  const getKeptId = await readKeptIds(store, 'device', deviceIds);
  const getDeviceId = record => getKeptId(record.deviceId);
  const readByDevice = async type =>
    groupBy(
      await store.readRecords(type, reports.map(getDeviceId), 'parentId'),
      getDeviceId,
    );
  const withdrawals = await readByDevice('withdrawal');
  const histories = mapValues(await readByDevice('report'), (all, deviceId) =>
    buildHistory(all, withdrawals[deviceId]),
  );
  const signatureIds = reports.map(it => it.signatureId).filter(Boolean);
  const signatures = keyBy(
    await store.readRecords('signature', signatureIds),
    'id',
  );
  return reports.map(report =>
    describeReport(report, {
      history: histories[getDeviceId(report)],
      signature: signatures[report.signatureId],
    }),
  );
}

async function makeAttachments(descriptions) {
  const {reportPdf} = await import('../../domain/print/pdf/index.js');
  const attachments = [];
  for (const [i, filename] of listFileNames(descriptions).entries()) {
    const content = Buffer.from(await reportPdf(descriptions[i]));
    attachments.push({filename, content, contentType: 'application/pdf'});
    await yieldToRequests();
  }
  return attachments;
}

/**
 * One mail with each completed report attached as a PDF, in the order given.
 * Under the tester's message, its body is the report itself, or a summary of several.
 */
async function makeMail(store, {reportIds, message, part}) {
  const descriptions = await readDescriptions(store, reportIds);
  const [first] = descriptions;
  const [html, text] =
    descriptions.length === 1
      ? [reportHtml(first, message), reportText(first)]
      : [summaryHtml(descriptions, message), summaryText(descriptions)];
  return {
    subject: joinParts(
      [formatMailSubject(descriptions), part && mails.part(part)],
      ' ',
    ),
    html,
    text: joinParts([message, text], '\n\n'),
    attachments: await makeAttachments(descriptions),
  };
}

let lastTurn = Promise.resolve();

/**
 * Mails of several reports are made one at a time. Side by side, each would put a
 * PDF into every turn of the event loop, and other requests would wait for them all.
 */
export function reportMail(store, email) {
  if (email.reportIds.length === 1) {
    return makeMail(store, email);
  }
  const mail = lastTurn.then(() => makeMail(store, email));
  lastTurn = mail.then(noop, noop);
  return mail;
}
