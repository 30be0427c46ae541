import {openDriver} from 'services/database/driver';
import {storage} from './phone/storage';

async function openNotes() {
  const driver = await openDriver('notes.db');
  await driver.batch([['CREATE TABLE notes (text TEXT NOT NULL)', []]]);
  return driver;
}

const insert = text => ['INSERT INTO notes VALUES (?)', [text]];
const readNotes = driver => driver.select('SELECT text FROM notes');

test('a batch that runs out of room stores none of its statements, wherever it stops', async () => {
  const driver = await openNotes();
  storage.freeBytes = 10;
  for (const place of [0, 1, 2]) {
    const texts = ['a', 'b', 'c'].fill(
      'longer than the free space',
      place,
      place + 1,
    );
    await expect(driver.batch(texts.map(insert))).rejects.toMatchObject({
      code: 'storageFull',
      message: expect.stringMatching(/^Storage is full\. Free some space/),
    });
    expect(await readNotes(driver)).toEqual([]);
  }
  await driver.batch([insert('a'), insert('')]);
  expect(await readNotes(driver)).toEqual([{text: 'a'}, {text: ''}]);
});

test('a batch with a refused statement is undone, and fails with its cause', async () => {
  const driver = await openNotes();
  await expect(
    driver.batch([insert('a'), insert(null), insert('c')]),
  ).rejects.toThrow(/NOT NULL/);
  expect(await readNotes(driver)).toEqual([]);
});

test('a read never sees half of a batch', async () => {
  const driver = await openNotes();
  const writing = driver.batch(['a', 'b', 'c'].map(insert));
  expect(await readNotes(driver)).toHaveLength(3);
  await writing;
});

test('a file that cannot be opened says so, and opens on a later try', async () => {
  storage.unopenable = true;
  await expect(openDriver('other.db')).rejects.toThrow(/could not be opened/);
  storage.unopenable = false;
  const driver = await openDriver('other.db');
  expect(await driver.select('SELECT 2 AS two')).toEqual([{two: 2}]);
});
