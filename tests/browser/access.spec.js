import {AxeBuilder} from '@axe-core/playwright';
import {aReport} from '../support/samples.js';
import {expect, test} from './fixtures.js';
import {daysAway} from './tester.js';

const LONG_NAME =
  'Harbor Laundry and Commercial Linen Services of Eastport, Incorporated';

/** Visible controls under 48 points (44 in a table), words that break, and whatever runs off the side. */
function layoutFaults() {
  const front = document.querySelector('[role=dialog]') ?? document.body;
  const boxes = selector =>
    [...front.querySelectorAll(selector)]
      .map(element => ({
        name: element.ariaLabel ?? element.textContent,
        least: element.closest('[role=table]') ? 44 : 48,
        box: element.getBoundingClientRect(),
      }))
      .filter(({box}) => box.width > 0);
  const isSplit = (node, {0: word, index}) => {
    const range = new Range();
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    return new Set([...range.getClientRects()].map(box => box.top)).size > 1;
  };
  const splitWords = [...front.querySelectorAll('[dir=auto]')]
    .flatMap(element => [...element.childNodes].filter(node => node.data))
    .flatMap(node =>
      [...node.data.matchAll(/(?<!\S)[a-z]{2,10}(?!\S)/gi)].filter(word =>
        isSplit(node, word),
      ),
    );
  const controls = boxes(
    'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=link]',
  );
  return [
    ...splitWords.map(([word]) => `Split across lines: ${word}`),
    ...controls
      .filter(({box, least}) => Math.min(box.width, box.height) < least - 0.1)
      .map(({name}) => `Too small: ${name}`),
    ...[...controls, ...boxes('[dir=auto]')]
      .filter(({box}) => box.left < 0 || box.right > innerWidth + 0.5)
      .map(({name}) => `Cut off: ${name}`),
  ];
}

async function check(page) {
  // Entrances fade in, and axe would read their colours halfway.
  await expect(async () => {
    const {violations} = await new AxeBuilder({page})
      .options({resultTypes: ['violations']})
      // Otherwise each check opens a page to join the results of frames, and the app has none.
      .setLegacyMode()
      .analyze();
    const serious = violations.filter(({impact}) =>
      ['serious', 'critical'].includes(impact),
    );
    expect(serious.map(({id, nodes}) => `${id}: ${nodes[0].html}`)).toEqual([]);
    expect(await page.evaluate(layoutFaults)).toEqual([]);
  }).toPass({timeout: 15_000});
}

for (const percent of [100, 200]) {
  test.describe(`360 wide, text at ${percent}%, dark system theme`, () => {
    test.use({colorScheme: 'dark'});

    test.beforeEach(({tester}) => tester.setTextSize(percent));

    test('the test form and the report are accessible', async ({
      tester,
      page,
    }) => {
      await tester.reachTestForm({
        customer: {'Customer name': LONG_NAME},
        calibrated: daysAway(-400),
      });
      await expect(tester.text('Complete', {exact: true})).toHaveCSS(
        'font-size',
        `${(16 * percent) / 100}px`,
      );
      await expect(page.getByRole('heading', {level: 1})).toHaveCSS(
        'font-size',
        percent === 200 ? '30px' : '20px',
      );
      await tester.tap('Complete');
      await check(page);
      await tester.confirmDates();
      await tester.enterReadings({
        'Check valve 1': '4.2',
        'Relief valve': '25',
        'Check valve 2': '1.4',
      });
      await check(page);
      await tester.tap('Complete');
      await check(page);
      await tester.tap('Keep 25', tester.sheet);
      await check(page);
      await tester.tap('Complete report');
      await tester.sees('Locked', {exact: true});
      await check(page);
      await tester.tap('Email');
      await check(page);
    });

    test('the other screens are, and every choice of a long drop-down can be reached', async ({
      tester,
      page,
    }) => {
      await tester.signUp();
      await tester.addPlace({
        customer: {'Customer name': LONG_NAME, Phone: '555 0100'},
      });
      await check(page);
      await tester.tap('Add device');
      await tester.choose('Size', '300 mm');
      await tester.tap('Size: 300 mm (12")');
      await check(page);
      await tester.pick('8 mm (¼")');
      await tester.choose('Device type', 'SVB');
      await tester.fill({
        'Serial number': 'H88210',
        'Next test due': daysAway(3),
      });
      await check(page);
      await tester.tap('Save');
      await tester.sees('8 mm (¼")');
      await check(page);
      for (const path of [
        '',
        'customers',
        'new-test',
        'due/soon',
        'year-ahead',
        'gauges',
        'settings',
        'settings/pass-limits',
        'import',
        'sync-status',
      ]) {
        await page.goto(`${tester.url}/${path}`);
        await expect(page.getByRole('heading').first()).toBeVisible();
        await check(page);
      }
    });
  });
}

test('the screens that use a desk’s width are accessible', async ({
  tester,
  page,
}) => {
  await page.setViewportSize({width: 1280, height: 800});
  await tester.signInSeeded({customer: {name: LONG_NAME}}, world => [
    {type: 'report', record: aReport(world, {testDate: daysAway(-360)})},
  ]);
  await check(page);
  for (const way of [
    [/^Due in 30/],
    ['Customers', LONG_NAME, '14 Dock St', 'A4471'],
    ['Reports', LONG_NAME],
    [/^To file/, 'Eastport Water', /^Email/],
  ]) {
    await tester.home();
    for (const name of way) {
      await tester.open(name);
      await expect(
        page.getByRole('progressbar', {name: 'Loading'}),
      ).toHaveCount(0);
      await check(page);
    }
  }
});
