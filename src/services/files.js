import {fromBase64} from '@exodus/bytes/base64.js';
import {
  CachesDirectoryPath,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';

const isCancel = error => error.code === errorCodes.OPERATION_CANCELED;

/** The file system takes plain paths, and the picker takes and gives URLs. */
const pathOf = url => decodeURIComponent(url.replace('file://', ''));

async function readPicked(uri) {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'import'}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(copy.copyError);
  }
  const path = pathOf(copy.localUri);
  try {
    return fromBase64(await readFile(path, 'base64'));
  } finally {
    await unlink(path);
  }
}

/** Resolves with `{name, size, read}`, where `read` gives the bytes; null if cancelled. */
export async function pickFile() {
  try {
    // Any type: Android's providers disagree on what a CSV file is.
    const [{name, size, uri}] = await pick();
    return {name, size, read: () => readPicked(uri)};
  } catch (error) {
    return isCancel(error) ? null : Promise.reject(error);
  }
}

/** Lets the tester choose where a text file goes. */
export async function saveFile({name, type, text}) {
  const path = `${CachesDirectoryPath}/${name}`;
  await writeFile(path, text, 'utf8');
  try {
    const [{error}] = await saveDocuments({
      sourceUris: [`file://${encodeURI(path)}`],
      fileName: name,
      mimeType: type,
      copy: true,
    });
    if (error) {
      throw new Error(error);
    }
  } catch (error) {
    if (!isCancel(error)) {
      throw error;
    }
  } finally {
    await unlink(path);
  }
}
