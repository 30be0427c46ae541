import {test as base, expect} from '@playwright/test';
import {startServer} from '../support/serverProcess.js';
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

  async server({smtp}, provide) {
    const server = await startServer(smtp.settings);
    await provide(server);
    await server.remove();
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
