import {fromBase64} from '@exodus/bytes/base64.js';
import {
  CachesDirectoryPath,
  getFSInfo,
  mkdir,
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
import {storageFullError} from './storageFull';

const LOW_SPACE_BYTES = 50e6;

const isCancel = error => error.code === errorCodes.OPERATION_CANCELED;

/** The file system takes plain paths, and the picker takes and gives URLs. */
const toPath = url => decodeURIComponent(url.replace('file://', ''));
const toUrl = path =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

const getFolder = path => path.slice(0, path.lastIndexOf('/'));

/** iOS reports a full disk as a missing file, so this asks how much is free. */
async function explainWriteFailure(error) {
  const {freeSpace} = await getFSInfo();
  throw freeSpace < LOW_SPACE_BYTES ? storageFullError() : error;
}

/** Writes a file at a path within the cache folder, and resolves with its URL. */
export async function writeCacheFile(name, content, encoding) {
  const path = `${CachesDirectoryPath}/${name}`;
  await mkdir(getFolder(path))
    .then(() => writeFile(path, content, encoding))
    .catch(explainWriteFailure);
  return toUrl(path);
}

async function readPicked(uri) {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'import'}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    await explainWriteFailure(new Error(copy.copyError));
  }
  const path = toPath(copy.localUri);
  try {
    return fromBase64(await readFile(path, 'base64'));
  } finally {
    // The picker makes a folder for each copy.
    await unlink(getFolder(path));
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
  const url = await writeCacheFile(name, text, 'utf8');
  try {
    const [{error}] = await saveDocuments({
      sourceUris: [url],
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
    await unlink(toPath(url));
  }
}
