import {expect} from '@playwright/test';
import {toLocalDay, plusDays, plusMonths} from '../../domain/index.js';
import {aChange, aWorld, toEdits} from '../support/samples.js';
import {call, enter, PASSWORD} from '../support/signUp.js';

export const today = () => toLocalDay(new Date());
export const daysAway = days => plusDays(today(), days);
export const monthsAway = months => plusMonths(today(), months);

/** Uses the app as a person does: by the words on the screen. */
export class Tester {
  taps = 0;

  constructor(page, url) {
    this.page = page;
    this.url = url;
  }

  /** Screens behind the front one are still in the page, but hidden. */
  text(text, options) {
    return this.page.getByText(text, options).filter({visible: true});
  }

  button(name, within = this.page) {
    return within.getByRole('button', {name, exact: true});
  }

  field(label) {
    return this.page
      .getByLabel(label, {exact: true})
      .filter({visible: true})
      .last();
  }

  get sheet() {
    return this.page.getByRole('dialog');
  }

  card(valve) {
    return this.page.getByRole('group', {
      name: `${valve} reading`,
      exact: true,
    });
  }

  reading(valve) {
    return this.card(valve).getByRole('textbox');
  }

  async touch(control) {
    this.taps += 1;
    await control.click();
  }

  tap(name, within) {
    return this.touch(this.button(name, within));
  }

  /** Taps the row or tile that holds this text. */
  open(text) {
    return this.touch(this.page.getByRole('button', {name: text}).first());
  }

  pick(name, within = this.page) {
    return this.touch(within.getByRole('radio', {name, exact: true}));
  }

  async choose(label, option) {
    await this.touch(
      this.page.getByRole('button', {name: new RegExp(`^${label}(:|$)`)}),
    );
    await this.touch(this.sheet.getByRole('radio', {name: option}));
  }

  async fill(values) {
    for (const [label, value] of Object.entries(values)) {
      await this.field(label).fill(value);
      await this.field(label).blur();
    }
  }

  /** Takes a path, or the file's bytes. */
  async chooseFile(file) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap('Choose a file'),
    ]);
    await chooser.setFiles(
      typeof file === 'string'
        ? file
        : {
            name: 'devices',
            mimeType: 'application/octet-stream',
            buffer: Buffer.from(file),
          },
    );
  }

  sees(text, options) {
    return expect(this.text(text, options).first()).toBeVisible();
  }

  /** As the browser's own setting. It applies from the next page load. */
  async setTextSize(percent) {
    const browser = await this.page.context().newCDPSession(this.page);
    await browser.send('Page.enable');
    await browser.send('Page.setFontSizes', {
      fontSizes: {standard: (16 * percent) / 100},
    });
  }

  async home() {
    await this.page.goto(this.url);
    await expect(this.button('Settings')).toBeVisible();
  }

  async #enter(start, email, action) {
    await this.tap(start);
    await this.fill({Email: email, Password: PASSWORD});
    await this.tap(action);
    await expect(this.button('Settings')).toBeVisible();
  }

  async signUp(email = 'tester@example.com') {
    await this.page.goto(this.url);
    await this.#enter('Create account', email, 'Create account');
  }

  async signIn(email = 'tester@example.com') {
    await this.page.goto(this.url);
    await this.#enter('Sign in with email', email, 'Sign in');
  }

  /**
   * Signs in to an account whose records came through the API: one of each, with
   * these `fields`, and any edits that `addMore(world)` gives. Resolves with the world.
   */
  async signInSeeded(fields = {}, addMore = () => []) {
    const {token, account} = await enter(this.url, 'sign-up');
    const world = aWorld({
      ...fields,
      gauge: {lastCalibrated: monthsAway(-2), ...fields.gauge},
      tester: {id: account.id, ...fields.tester},
    });
    const changes = [...toEdits(world), ...addMore(world)].map(
      ({type, record}) => aChange(type, record),
    );
    const {results} = await call(`${this.url}/sync`, {
      method: 'POST',
      token,
      body: {changes},
    });
    expect(results.filter(result => result.status !== 200)).toEqual([]);
    await this.page.goto(`${this.url}/health`);
    await this.page.evaluate(
      session => localStorage.setItem('session', JSON.stringify(session)),
      {token, account},
    );
    await this.home();
    await this.sees('Synced');
    return world;
  }

  /** From Home. */
  async startTest(serial = 'A4471') {
    await this.tap('New test');
    await this.open(serial);
    await expect(this.button('Complete')).toBeVisible();
  }

  async signOut() {
    await this.home();
    await this.tap('Settings');
    await this.tap('Sign out');
    await this.tap('Sign out', this.sheet);
    await expect(this.button('Sign in with email')).toBeVisible();
  }

  async saveSheet(values) {
    await this.fill(values);
    await this.tap('Save', this.sheet);
    await expect(this.sheet).toHaveCount(0);
  }

  /** From Home, and back there: name, licence, unit and a gauge. */
  async setUp({unit = 'psi', calibrated = monthsAway(-2)} = {}) {
    await this.tap('Settings');
    await this.tap('Edit your details');
    await this.saveSheet({
      'Tester name': 'Sample Tester',
      'Licence number': 'BF-20417',
    });
    await this.pick(unit);
    await this.tap('Back');
    await this.tap('Gauges');
    await this.tap('Add gauge');
    await this.fill({
      Make: 'Mid-West 845',
      'Serial number': 'G-1001',
      'Last calibration date': calibrated,
    });
    await this.tap('Save');
    await this.sees('Mid-West 845 · G-1001');
    await this.tap('Back');
  }

  /** From Home to the new site's screen. */
  async addPlace({customer = {}, site = {}, authority} = {}) {
    await this.tap('Customers');
    await this.tap('Add customer');
    await this.fill({'Customer name': 'Harbor Laundry', ...customer});
    await this.tap('Save');
    await this.tap('Add site');
    await this.fill({
      'Street address': '14 Dock St',
      'Suburb or city': 'Eastport',
      ...site,
    });
    if (authority) {
      await this.tap('Add new');
      await this.saveSheet({
        'Authority name': 'Eastport Water',
        'Email for reports': authority,
      });
    }
    await this.tap('Save');
    await expect(this.button('Add device')).toBeVisible();
  }

  /** From a site's screen to the new device's. */
  async addDevice({type = 'RPZ', serial = 'A4471', ...fields} = {}) {
    await this.tap('Add device');
    await this.choose('Device type', type);
    await this.fill({'Serial number': serial, ...fields});
    await this.tap('Save');
    await this.sees('Test history');
  }

  /** A new account, as far as the test form of its one device. */
  async reachTestForm(options = {}) {
    await this.signUp();
    await this.setUp(options);
    await this.addPlace(options);
    await this.addDevice(options.device);
    await this.tap('New test');
    await expect(this.button('Complete')).toBeVisible();
  }

  /** The one tap that sets today and confirms the gauge's certification date. */
  async confirmDates() {
    await this.open(/^Set today and confirm/);
  }

  /** Types readings by valve, and marks each check valve closed tight. */
  async enterReadings(
    readings = {
      'Check valve 1': '6.0',
      'Relief valve': '2.5',
      'Check valve 2': '1.4',
    },
  ) {
    for (const [valve, text] of Object.entries(readings)) {
      await this.reading(valve).fill(text);
      if (/check/i.test(valve)) {
        await this.pick('Closed tight', this.card(valve));
      }
    }
  }

  async complete({asked = false} = {}) {
    await this.tap('Complete');
    if (asked) {
      await this.tap('Complete report');
    }
    await this.sees('Locked', {exact: true});
  }

  async recordPass() {
    await this.confirmDates();
    await this.enterReadings();
    await this.complete();
  }
}
