const {Buffer} = global.machine;

const CACHE = '/Library/My Caches';
const cache = new Map();

const cancelled = () =>
  Promise.reject(
    Object.assign(new Error('Cancelled'), {code: 'OPERATION_CANCELED'}),
  );

/** The system's file picker and the cache folder, from their libraries' documented calls. */
export const files = {
  cache,
  /** The bytes that the tester will pick, and what was last saved. */
  toPick: null,
  saved: null,

  picker: {
    errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
    pick: async () =>
      files.toPick
        ? [{name: 'list', size: files.toPick.length, uri: 'content://list'}]
        : cancelled(),
    async keepLocalCopy({files: [{fileName}]}) {
      cache.set(`${CACHE}/${fileName}`, Buffer.from(files.toPick));
      return [
        {status: 'success', localUri: encodeURI(`file://${CACHE}/${fileName}`)},
      ];
    },
    async saveDocuments({sourceUris: [uri], fileName}) {
      files.saved = {
        fileName,
        text: cache.get(decodeURI(uri).slice('file://'.length)).toString(),
      };
      return [{error: null}];
    },
  },

  fileSystem: {
    CachesDirectoryPath: CACHE,
    readFile: async (path, encoding) => cache.get(path).toString(encoding),
    writeFile: async (path, text, encoding) =>
      cache.set(path, Buffer.from(text, encoding)),
    unlink: async path => cache.delete(path),
  },
};
