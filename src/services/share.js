import {toBase64} from '@exodus/bytes/base64.js';
import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

const FOLDER = `${CachesDirectoryPath}/shared`;

/**
 * Opens the share sheet with PDFs, each `{name, bytes}`. On Android the chosen
 * app reads them after the sheet has closed, so they stay until the next share.
 */
export async function sharePdfs(files, subject) {
  if (await exists(FOLDER)) {
    await unlink(FOLDER);
  }
  await mkdir(FOLDER);
  for (const {name, bytes} of files) {
    await writeFile(`${FOLDER}/${name}`, toBase64(bytes), 'base64');
  }
  await Share.open({
    urls: files.map(({name}) => encodeURI(`file://${FOLDER}/${name}`)),
    type: 'application/pdf',
    subject,
    failOnCancel: false,
  });
}
