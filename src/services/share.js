import {toBase64} from '@exodus/bytes/base64.js';
import {CachesDirectoryPath, exists, unlink} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {writeCacheFile} from './files';

const FOLDER = 'shared';

async function removeLastShared() {
  const path = `${CachesDirectoryPath}/${FOLDER}`;
  if (await exists(path)) {
    await unlink(path);
  }
}

/**
 * Opens the share sheet with PDFs, each `{name, bytes}`. On Android the chosen
 * app reads them after the sheet has closed, so they stay until the next share.
 */
export async function sharePdfs(files, subject) {
  await removeLastShared();
  const urls = [];
  for (const {name, bytes} of files) {
    urls.push(
      await writeCacheFile(`${FOLDER}/${name}`, toBase64(bytes), 'base64'),
    );
  }
  await Share.open({
    // Android offers Print only for a `url`.
    ...(urls.length === 1 ? {url: urls[0]} : {urls}),
    type: 'application/pdf',
    subject,
    failOnCancel: false,
  });
}
