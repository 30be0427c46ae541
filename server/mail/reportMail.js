import {
  describeReport,
  printed,
  reportHtml,
  reportText,
} from '../../domain/index.js';
import {mails} from '../wording.js';

/** The report in the body, as HTML and as text, under the tester's message. */
export async function reportMail(store, {reportId, message}) {
  const [report] = await store.readRecords('report', [reportId]);
  const siblings = await store.readRecords(
    'report',
    [report.deviceId],
    'parentId',
  );
  const replacedBy = siblings.find(
    it => it.status === 'complete' && it.replacesId === reportId,
  );
  const description = describeReport(report, {replacedBy});
  return {
    subject: mails.reportSubject(description).replace(/\s+/g, ' '),
    html: reportHtml(description, message),
    text: [message, reportText(description)].filter(Boolean).join('\n\n'),
    attachments: [
      {
        filename: printed.fileName(description.number),
        content: reportHtml(description),
      },
    ],
  };
}
