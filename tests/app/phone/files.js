import {Platform} from 'react-native';
import {storage} from './storage';

const {Buffer} = global.machine;

const CACHE = '/Library/My Caches';

const cache = new Map();
const folders = new Set();
let toSave;

const fail = (code, message) =>
  Promise.reject(Object.assign(new Error(message), {code}));

const missing = path =>
  fail('ENOENT', `ENOENT: no such file or directory, open '${path}'`);

const cancelled = () => fail('OPERATION_CANCELED', 'The user cancelled');

const parent = path => path.slice(0, path.lastIndexOf('/'));
const lastPart = path => path.slice(path.lastIndexOf('/') + 1);
const exists = path => cache.has(path) || folders.has(path);

/** Both platforms parse a file's URL, so `#` and `?` end its path and `%` escapes. */
const toPath = url =>
  decodeURIComponent(/^file:\/\/([^?#]*)/.exec(url)?.[1] ?? '');

function save(url, fileName) {
  const bytes = cache.get(toPath(url));
  if (!bytes) {
    return missing(url);
  }
  files.saved = {fileName, bytes, text: bytes.toString()};
  return [{uri: 'content://saved', name: fileName, error: null}];
}

/** The native sides of the file picker, the file system and the share sheet. */
export const files = {
  /** What the app has left in its cache folder. */
  cache,
  folders,
  /** The bytes that the tester will pick. */
  toPick: null,
  /** Whether the tester closes the dialog that saves, or the share sheet. */
  willCancel: false,
  /** What was last saved: `{fileName, bytes, text}`. */
  saved: null,
  /** What was last shared: `{options, offersPrint, all: [{fileName, bytes}]}`. */
  shared: null,

  picker: {
    pick: async () =>
      files.toPick
        ? [
            {
              name: 'list',
              size: files.toPick.length,
              type: 'application/octet-stream',
              uri: 'content://list',
            },
          ]
        : cancelled(),

    // Each copy gets a new folder.
    async keepLocalCopy({files: [{uri: sourceUri, fileName}]}) {
      if (storage.full) {
        const copyError = 'write failed: ENOSPC (No space left on device)';
        return [{status: 'error', sourceUri, copyError}];
      }
      const path = `${CACHE}/copy-${folders.size}/${fileName}`;
      folders.add(parent(path));
      cache.set(path, Buffer.from(files.toPick));
      const localUri = encodeURI(`file://${path}`);
      return [{status: 'success', sourceUri, localUri}];
    },

    // Android asks where and then writes. iOS does both at once, under the file's own name.
    async saveDocument(options) {
      toSave = options;
      return files.willCancel ? cancelled() : {uri: 'content://saved'};
    },
    async writeDocuments({sourceUris}) {
      if (Platform.OS === 'android') {
        return save(toSave.sourceUris[0], toSave.fileName);
      }
      return files.willCancel
        ? cancelled()
        : save(sourceUris[0], lastPart(toPath(sourceUris[0])));
    },
  },

  fileSystem: {
    addListener() {},
    removeListeners() {},
    getConstants: () => ({CachesDirectoryPath: CACHE}),
    getFSInfo: async () => ({freeSpace: storage.full ? 0 : 1e10}),
    exists: async path => exists(path),
    readFile: async path =>
      cache.get(path)?.toString('base64') ?? missing(path),

    async mkdir(path) {
      for (let each = path; each.startsWith(CACHE); each = parent(each)) {
        folders.add(each);
      }
    },

    async writeFile(path, base64) {
      if (!folders.has(parent(path))) {
        return missing(path);
      }
      if (storage.full) {
        // iOS reports every failed write as a missing file.
        return Platform.OS === 'ios'
          ? missing(path)
          : fail(
              'EUNSPECIFIED',
              'write failed: ENOSPC (No space left on device)',
            );
      }
      cache.set(path, Buffer.from(base64, 'base64'));
    },

    async unlink(path) {
      if (!exists(path)) {
        return missing(path);
      }
      for (const entries of [cache, folders]) {
        [...entries.keys()]
          .filter(each => each === path || each.startsWith(`${path}/`))
          .forEach(each => entries.delete(each));
      }
    },
  },

  share: {
    getConstants: () => ({}),
    isBase64File: async url => url.startsWith('data:'),

    // Android's file provider serves the cache folder only.
    async open({url, urls, ...options}) {
      const paths = (urls ?? [url]).map(toPath);
      const absent = paths.find(path => !cache.has(path));
      if (absent !== undefined) {
        return missing(absent);
      }
      if (files.willCancel) {
        return {success: false, message: ''};
      }
      // Android answers once an app is chosen, and that app reads the files later.
      const source = Platform.OS === 'android' ? cache : new Map(cache);
      files.shared = {
        options,
        // ShareIntent.java makes `urls` a SEND_MULTIPLE, which the print service does not take.
        offersPrint: Platform.OS === 'ios' || !urls,
        get all() {
          return paths.map(path => ({
            fileName: lastPart(path),
            bytes: source.get(path),
          }));
        },
      };
      return {success: true, message: 'OK'};
    },
  },

  reset() {
    cache.clear();
    folders.clear();
    folders.add(CACHE);
    Object.assign(files, {
      toPick: null,
      willCancel: false,
      saved: null,
      shared: null,
    });
  },
};
