import {aDevice, aReport, aSite} from '../support/samples.js';
import {PASSWORD} from '../support/signUp.js';
import {expect, test} from './fixtures.js';
import {daysAway, monthsAway} from './tester.js';

async function sign({page}) {
  const pad = page.getByRole('img', {name: 'Signature pad'});
  await pad.hover({position: {x: 40, y: 80}});
  await page.mouse.down();
  await pad.hover({position: {x: 120, y: 30}});
  await pad.hover({position: {x: 240, y: 90}});
  await page.mouse.up();
}

const authority = name => ({fill: {'Authority name': name}, sees: name});
const licence = number => ({
  fill: {'Tester name': 'Sample Tester', 'Licence number': number},
  sees: number,
});

/**
 * Every sheet, from every place that offers it. A group's rows run in order, on one account.
 * A row goes to the path `at`, if it has one, taps its `way` to the sheet, types `fill` or
 * does `act`, taps `save` (a button, unless it has another `role`), and then `sees` what
 * was saved. `:site` is the id of the site, and so on.
 */
const SHEETS = {
  'entry and the test form': {
    'authority, from a new customer': {
      at: 'new-test/customer',
      way: ['Add new'],
      ...authority('North Water'),
    },
    'authority, from a site': {
      at: 'site-form?customerId=:customer',
      way: ['Add new'],
      ...authority('South Water'),
    },
    'tester, from a test': {
      at: 'devices/:device',
      way: ['New test', 'Add your name and licence'],
      ...licence('BF-1'),
    },
    'gauge, from a test': {
      way: [/^Gauge G-1001/, 'Add new'],
      fill: {
        'Serial number': 'G-2002',
        'Last calibration date': monthsAway(-1),
      },
      sees: 'G-2002',
    },
    'device, from a test': {
      way: [/Serial A4471/],
      fill: {'Location on site': 'Boiler room'},
      sees: 'Boiler room',
    },
    'mark, from a test': {
      way: ['Relief valve mark'],
      save: 'Did not open',
      role: 'radio',
      sees: 'Would fail',
    },
    'signature, from a test': {
      way: ['Add signature'],
      act: sign,
      sees: 'Completing signs this report',
    },
    'move a device': {
      at: 'devices/:device',
      way: ['More actions', 'Move to another site', /9 Quay Rd/],
      save: 'Move',
      sees: 'Test history',
    },
    'email a site’s reports, after a test': {
      at: 'reports/:report',
      way: [/^Email 2/],
      save: 'Send',
      sees: 'Emails queued',
    },
    'tester, from a correction': {
      at: 'reports/:report',
      way: ['Correct this report', 'Correct other details', 'Tester'],
      ...licence('BF-2'),
      sees: 'Licence BF-2',
    },
    'new owner': {
      at: 'sites/:site',
      way: ['More actions', 'Move to another customer', 'Add the new owner'],
      fill: {'Customer name': 'Quay Bakery'},
      save: 'Add and move',
      sees: 'Quay Bakery',
    },
    'move a site': {
      way: ['Move to another customer', /^Harbor Laundry/],
      save: 'Move',
      sees: 'Harbor Laundry',
    },
    'former site': {
      way: ['No longer a customer'],
      fill: {Reason: 'Pulled down'},
      save: 'Take off lists',
      sees: 'Pulled down',
    },
  },
  'visits and reports': {
    'couldn’t test, from a device': {
      at: 'devices/:device',
      way: ['Couldn’t test'],
      fill: {Reason: 'Dog in the yard'},
      sees: 'Dog in the yard',
    },
    'booking, from a site': {
      at: 'sites/:site',
      way: ['Book visit'],
      fill: {'Booked for': daysAway(2), 'Note (optional)': 'Side gate'},
      sees: 'Side gate',
    },
    'changed booking': {
      way: [/^Booked/],
      fill: {'Note (optional)': 'Back gate'},
      sees: 'Back gate',
    },
    'couldn’t test, from a site': {
      way: ['Couldn’t test'],
      fill: {Reason: 'Flooded'},
      sees: 'Noted in the test history',
    },
    'mark filed, from a report': {
      at: 'reports/:report',
      way: ['Mark filed'],
      fill: {'Confirmation number': 'EW-8841'},
      save: 'Mark filed',
      sees: 'EW-8841',
    },
    'email, from a site': {
      at: 'sites/:site',
      way: [/^Email \d/],
      save: 'Send',
      sees: 'Emails queued',
    },
    'email, from a report': {
      at: 'reports/:report',
      way: ['Email'],
      fill: {'Other addresses': 'owner@quay.example'},
      save: 'Send',
      sees: 'owner@quay.example',
    },
    withdraw: {
      way: ['Withdraw this report'],
      fill: {Reason: 'Wrong device'},
      save: 'Withdraw',
      sees: 'Wrong device',
    },
  },
  'lists and moves': {
    'book, from a due list': {
      at: 'due/undated',
      way: ['Choose several', 'Choose all', 'Book visit'],
      fill: {'Booked for': daysAway(0)},
      sees: /^Booked \d/,
    },
    'test dates': {
      at: 'reports',
      way: ['Dates'],
      fill: {From: daysAway(-7)},
      save: 'Show reports',
      sees: 'to today',
    },
    'email, from To file': {
      at: 'to-file/:authority',
      way: ['Email all'],
      save: 'Send',
      sees: 'Emails queued',
    },
    'mark filed, from To file': {
      way: ['Choose all', 'Mark filed'],
      save: 'Mark filed',
      sees: 'Marked filed',
    },
    'email, from Reports': {
      at: 'reports',
      way: ['Email unsent reports'],
      save: 'Send',
      sees: 'Emails queued',
    },
    'former customer': {
      at: 'customers/:customer',
      way: ['More actions', 'No longer a customer'],
      fill: {Reason: 'Retired'},
      save: 'Take off lists',
      sees: 'Bring back',
    },
  },
  settings: {
    tester: {at: 'settings', way: ['Edit your details'], ...licence('BF-3')},
    signature: {way: ['Add signature'], act: sign, sees: 'Draw again'},
    reminders: {
      way: ['Edit reminders'],
      fill: {'Reminder lead days': '45'},
      sees: '45 days before',
    },
    'notice wording': {
      way: ['Edit wording'],
      fill: {Closing: 'Call us.'},
      sees: 'Emailed notices',
    },
    'email address': {
      way: ['Change email address'],
      fill: {'New email address': 'new@example.com', Password: PASSWORD},
      sees: 'new@example.com',
    },
    password: {
      way: ['Change password'],
      fill: {'Current password': PASSWORD, 'New password': `new ${PASSWORD}`},
      sees: 'Password changed',
    },
    'pass limits': {
      way: ['Pass limits', 'Edit RPZ limits'],
      fill: {'Check valve 1 (psi)': '5.5'},
      sees: '5.5 psi',
    },
    'new authority': {
      way: ['Back', 'Water authorities', 'Add authority'],
      ...authority('West Water'),
    },
    'edited authority': {way: [/^West Water/], ...authority('Western Water')},
  },
};

/** A site with one untested device and two tested today, and an empty site. Resolves with the ids that paths use. */
async function seed(tester) {
  let reports;
  const world = await tester.signInSeeded({tester: {licenceNo: ''}}, seeded => {
    const devices = ['B1', 'B2'].map(serial =>
      aDevice({siteId: seeded.site.id, serial}),
    );
    reports = devices.map(device =>
      aReport({...seeded, device}, {testDate: daysAway(0)}),
    );
    return [
      {
        type: 'site',
        record: aSite({customerId: seeded.customer.id, address: '9 Quay Rd'}),
      },
      ...devices.map(record => ({type: 'device', record})),
      ...reports.map(record => ({type: 'report', record})),
    ];
  });
  return {...world, report: reports[0]};
}

for (const [group, rows] of Object.entries(SHEETS)) {
  test(`every sheet opens and saves: ${group}`, async ({tester, page}) => {
    const records = await seed(tester);
    for (const [name, row] of Object.entries(rows)) {
      const {
        at,
        way,
        fill = {},
        act,
        save = 'Save',
        role = 'button',
        sees,
      } = row;
      const saver = tester.sheet.getByRole(role, {name: save, exact: true});
      await test.step(name, async () => {
        if (at) {
          const path = at.replace(/:(\w+)/g, (_, type) => records[type].id);
          await page.goto(`${tester.url}/${path}`);
        }
        for (const button of way) {
          await (button instanceof RegExp
            ? tester.open(button)
            : tester.tap(button));
        }
        await expect(saver).toBeVisible();
        await tester.fill(fill);
        await act?.(tester);
        await tester.touch(saver);
        await expect(tester.sheet).toHaveCount(0);
        await tester.sees(sees);
      });
    }
  });
}

test('a signature outlasts a touch outside its sheet, and is discarded only after a question', async ({
  tester,
  page,
}) => {
  await tester.signInSeeded();
  await tester.tap('Settings');
  await tester.tap('Add signature');
  await sign(tester);
  await page.touchscreen.tap(180, 40);
  await expect(tester.button('Save', tester.sheet)).toBeEnabled();
  await page.keyboard.press('Escape');
  await tester.tap('Keep editing');
  await expect(tester.button('Save', tester.sheet)).toBeEnabled();
  await page.keyboard.press('Escape');
  await tester.tap('Discard');
  await expect(tester.sheet).toHaveCount(0);
  await expect(tester.button('Add signature')).toBeVisible();
});
