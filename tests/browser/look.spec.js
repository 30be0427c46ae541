import {aDevice} from '../support/samples.js';
import {expect, test} from './fixtures.js';

const LOCATIONS = [
  'Fire riser',
  'Irrigation pit',
  'Kitchen',
  'Roof cooling tower',
  'Wash line',
];

const signInAtSiteOfSix = tester =>
  tester.signInSeeded({device: {locationDesc: 'Boiler room'}}, ({site}) =>
    LOCATIONS.map((locationDesc, place) => ({
      type: 'device',
      record: aDevice({siteId: site.id, serial: `B100${place}`, locationDesc}),
    })),
  );

/** Touches a control, and the same spot again once `changed` has resolved. */
async function doubleTap(control, changed) {
  await control.tap({trial: true});
  const {x, y, width, height} = await control.boundingBox();
  const touch = () =>
    control.page().touchscreen.tap(x + width / 2, y + height / 2);
  await touch();
  await changed();
  await touch();
}

test('the second touch of a double tap reaches nothing on the next screen, in a sheet or under one', async ({
  tester,
  page,
}) => {
  await signInAtSiteOfSix(tester);
  await tester.startTest();
  await tester.confirmDates();
  await tester.enterReadings();
  // So that on a slow machine too, time passes only where the test says.
  let now = Date.now();
  const pause = (ms = 1000) => page.clock.setFixedTime((now += ms));

  await pause();
  await doubleTap(tester.button('Complete'), () => tester.sees('Next device'));
  await pause();
  await doubleTap(tester.button('Email'), async () => {
    await expect(tester.button('Send')).toBeVisible();
    // Time enough for the sheet to rise.
    await pause(200);
    await tester.button('Send').hover();
  });
  await pause();
  await doubleTap(tester.button('Send'), () =>
    expect(tester.sheet).toHaveCount(0),
  );
  // No pause: a tap elsewhere counts at once.
  await tester.button('Home').tap();
  await expect(tester.button('Draft tests: 0')).toBeVisible();
});

test('tiles keep their places as they count, and a site shows six devices by location', async ({
  tester,
  page,
}) => {
  await page.setViewportSize({width: 390, height: 844});
  await signInAtSiteOfSix(tester);
  const measureTiles = () =>
    page.getByRole('button', {name: /: \d+$/}).evaluateAll(tiles =>
      tiles.map(tile => ({
        name: tile.ariaLabel.split(':')[0],
        place: [tile.offsetLeft, tile.offsetTop],
        width: tile.offsetWidth,
      })),
    );
  const before = await measureTiles();
  expect(new Set(before.slice(0, 6).map(tile => tile.width)).size).toBe(1);
  await tester.startTest();
  await tester.confirmDates();
  await tester.tap('Save draft');
  await tester.tap('Home');
  await expect(tester.button('Draft tests: 1')).toBeVisible();
  expect(await measureTiles()).toEqual(before);

  await tester.tap('Customers');
  for (const name of ['Harbor Laundry', '14 Dock St']) {
    await tester.open(name);
    await expect(page.getByRole('banner').getByText(name)).toBeVisible();
  }
  for (const location of ['Boiler room', ...LOCATIONS]) {
    await expect(
      page.getByRole('button', {name: new RegExp(`^${location}`)}),
    ).toBeInViewport({ratio: 1});
  }
});

test('a new account is not asked to choose a customer, and a sheet follows a window that widens', async ({
  tester,
  page,
}) => {
  await tester.signUp();
  await tester.tap('New test');
  await tester.sees('No devices yet');
  await expect(tester.button('Choose a customer')).toHaveCount(0);
  await tester.tap('Add customer');
  await tester.tap('Add new');
  await expect(tester.sheet).toBeVisible();
  await page.setViewportSize({width: 1280, height: 800});
  await expect(async () => {
    await page.touchscreen.tap(1200, 400);
    await expect(tester.sheet).toHaveCount(0, {timeout: 500});
  }).toPass({timeout: 5000});
  await tester.tap('Size');
  await page.mouse.move(640, 400);
  await page.mouse.wheel(0, 1000);
  await expect(page.getByRole('radio', {name: '300 mm'})).toBeInViewport();
});
