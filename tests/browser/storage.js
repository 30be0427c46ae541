import Database from 'better-sqlite3';
import {unzipSync, zipSync} from 'fflate';

// A site's storage as a ZIP: the files of its private file system, and its localStorage.
const LOCAL_STORAGE = 'localStorage.json';

// SQLite's pool gives its files random names, and starts each with the real one.
const POOL_HEADER_BYTES = 4096;

/** Closes the app, and stays at its origin. */
const leaveApp = (page, url) => page.goto(`${url}/health`);

export async function readStorage(page, url) {
  await leaveApp(page, url);
  const {files, items} = await page.evaluate(async () => {
    const found = {};
    async function readFolder(folder, prefix) {
      for await (const [name, handle] of folder) {
        if (handle.kind === 'directory') {
          await readFolder(handle, `${prefix}${name}/`);
        } else {
          const file = await handle.getFile();
          found[prefix + name] = new Uint8Array(await file.arrayBuffer());
        }
      }
    }
    await readFolder(await navigator.storage.getDirectory(), '');
    return {files: found, items: JSON.stringify(localStorage)};
  });
  return zipSync({...files, [LOCAL_STORAGE]: Buffer.from(items)}, {level: 9});
}

export async function writeStorage(page, url, zip) {
  const {[LOCAL_STORAGE]: json, ...stored} = unzipSync(zip);
  await leaveApp(page, url);
  await page.evaluate(
    async ([files, items]) => {
      Object.assign(localStorage, items);
      for (const [path, bytes] of Object.entries(files)) {
        const names = path.split('/');
        let folder = await navigator.storage.getDirectory();
        for (const name of names.slice(0, -1)) {
          folder = await folder.getDirectoryHandle(name, {create: true});
        }
        const file = await folder.getFileHandle(names.at(-1), {create: true});
        await new Blob([bytes]).stream().pipeTo(await file.createWritable());
      }
    },
    [stored, JSON.parse(Buffer.from(json))],
  );
}

/** A copy in memory of the one account's database in a storage. */
export function openStoredDatabase(zip) {
  const file = Object.values(unzipSync(zip))
    .map(bytes => Buffer.from(bytes))
    .find(bytes => /^\/account-.+\.db\0/.test(bytes.subarray(0, 100)));
  return new Database(file.subarray(POOL_HEADER_BYTES));
}

/** The app loads, but none of its requests reach the server. Service workers have to be blocked. */
export const blockApi = page =>
  page.route('**', route =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  );
