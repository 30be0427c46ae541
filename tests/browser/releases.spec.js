import {TYPE_NAMES} from '../../domain/index.js';
import {
  isWaiting,
  listDeliveries,
  listFixtures,
  readStoredRecords,
  restoreServer,
} from '../support/releases.js';
import {newFolder, startServer} from '../support/serverProcess.js';
import {call, enter} from '../support/signUp.js';
import {expect, test} from './fixtures.js';
import {
  blockApi,
  openStoredDatabase,
  readStorage,
  writeStorage,
} from './storage.js';

const readRecords = zip => readStoredRecords(openStoredDatabase(zip));

async function pullRecords(url) {
  const {token} = await enter(url, 'sign-in');
  const {changes} = await call(`${url}/sync?since=0&types=${TYPE_NAMES}`, {
    token,
  });
  return changes;
}

for (const fixture of listFixtures('browser.zip')) {
  const releaseTest = test.extend({
    async server({smtp}, provide) {
      const DATA_DIR = newFolder();
      const sends = restoreServer(fixture, DATA_DIR);
      const server = await startServer({...smtp.settings, DATA_DIR});
      await provide({...server, sends});
      await server.remove();
    },
  });

  releaseTest(
    `what a browser stored with ${fixture.name} opens whole with no server, and then syncs`,
    async ({tester, page, server, smtp}) => {
      const storage = fixture.read('browser.zip');
      const stored = readRecords(storage);
      await writeStorage(page, server.url, storage);
      await blockApi(page);

      await tester.home();
      await tester.tap('Draft tests: 1');
      await tester.open('B1200');
      await expect(tester.reading('Check valve 1')).toHaveValue('6,5');
      await tester.home();
      await tester.tap('Customers');
      for (const row of [
        'Harbor Laundry East',
        '14 Dock St',
        'B1200',
        'Pass',
      ]) {
        await tester.open(row);
      }
      await tester.sees('6.0 psi');
      await tester.sees('Queued', {exact: true});
      expect(readRecords(await readStorage(page, server.url))).toMatchObject(
        stored,
      );

      await page.unrouteAll();
      await tester.home();
      await tester.sees('Synced');
      const records = Object.values(stored);
      const sends = [...records.filter(isWaiting), ...server.sends];
      await expect
        .poll(() => listDeliveries(smtp, sends))
        .toEqual(sends.map(send => send.recipients));
      const pulled = await pullRecords(server.url);
      expect(pulled.map(change => change.record)).toEqual(
        expect.arrayContaining(
          records
            .filter(record => !isWaiting(record))
            .map(record => expect.objectContaining(record)),
        ),
      );
    },
  );
}
