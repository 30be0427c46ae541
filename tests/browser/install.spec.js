import {expect, test} from './fixtures.js';

const OFFER = 'Add this app to your home screen';

test.use({serviceWorkers: 'allow'});

test('the app offers to install, and starts at its manifest’s address with no server', async ({
  tester,
  page,
  server,
}) => {
  await tester.signInSeeded();
  await page.evaluate(() =>
    window.dispatchEvent(
      Object.assign(new Event('beforeinstallprompt'), {
        prompt: () => (window.prompted = true),
      }),
    ),
  );
  await tester.tap('Install');
  expect(await page.evaluate(() => window.prompted)).toBe(true);

  const devTools = await page.context().newCDPSession(page);
  const {errors, data} = await devTools.send('Page.getAppManifest');
  const manifest = JSON.parse(data);
  expect([errors, manifest.display]).toEqual([[], 'standalone']);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await server.stop();
  await page.goto(tester.url + manifest.start_url);
  await tester.startTest();
  for (const {src, sizes} of manifest.icons) {
    const size = await page.evaluate(async address => {
      const {width, height} = await createImageBitmap(
        await (await fetch(address)).blob(),
      );
      return `${width}x${height}`;
    }, `/${src}`);
    expect(size).toBe(sizes);
  }
});

test('Safari is told how to install, until the tester declines', async ({
  tester,
  page,
}) => {
  await page.addInitScript(() => (navigator.standalone = false));
  await tester.signInSeeded();
  await tester.sees(/tap Share, then Add to Home Screen/);
  await tester.tap('No thanks');
  await tester.home();
  await tester.sees('Synced');
  await expect(tester.text(OFFER)).toHaveCount(0);
});
