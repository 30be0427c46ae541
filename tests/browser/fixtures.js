import {test as base, expect} from '@playwright/test';
import once from 'lodash/once.js';
import {readSettings} from '../../server/settings.js';
import {startApp} from '../../server/start.js';
import {newFolder, removeFolder} from '../support/serverProcess.js';
import {startSmtp} from '../support/smtp.js';
import {Tester} from './tester.js';

export {expect};

export const test = base.extend({
  // Playwright reads a fixture's needs from its first parameter.
  async smtp({playwright: _}, provide) {
    const smtp = await startSmtp();
    await provide(smtp);
    await smtp.stop();
  },

  /** The real server, inside the worker: a process of its own would load its code anew for each test. */
  async server({smtp}, provide) {
    const DATA_DIR = newFolder();
    const {app, url, stop} = await startApp(
      readSettings({PORT: '0', DATA_DIR, ...smtp.settings}),
    );
    const cutOff = once(() => {
      // The page is still open, and a gentle stop would wait for its connections.
      app.server.close().closeAllConnections();
      return stop();
    });
    await provide({url, db: app.context.db, stop: cutOff});
    await cutOff();
    removeFolder(DATA_DIR);
  },

  /** Makes a tester of a page. An error that the page logs fails the test. */
  async makeTester({server}, provide) {
    const errors = [];
    await provide(page => {
      page.on('pageerror', error => errors.push(error.stack));
      page.on('console', message => {
        // The browser itself logs each refused or failed request.
        if (
          message.type() === 'error' &&
          !message.text().startsWith('Failed to load resource')
        ) {
          errors.push(message.text());
        }
      });
      return new Tester(page, server.url);
    });
    expect(errors).toEqual([]);
  },

  tester: ({page, makeTester}, provide) => provide(makeTester(page)),
});
