import {yieldToUi, formatMailSubject, listFileNames} from 'domain/index';
import {loadPdf} from './pdf';
import {readDescription} from './records/reports/descriptions';
import {sharePdfs} from './share';

/** Makes each completed report's PDF and shares them together. `onProgress` gets how many are made. */
export async function shareReports(db, reportIds, onProgress) {
  const [descriptions, {reportPdf}] = await Promise.all([
    Promise.all(reportIds.map(id => readDescription(db, id))),
    loadPdf(),
  ]);
  const files = [];
  for (const [i, name] of listFileNames(descriptions).entries()) {
    files.push({name, bytes: await reportPdf(descriptions[i])});
    if (files.length < descriptions.length) {
      onProgress(files.length);
      await yieldToUi();
    }
  }
  await sharePdfs(files, formatMailSubject(descriptions));
}
