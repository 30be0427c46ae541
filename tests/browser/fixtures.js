import {test as base, expect} from '@playwright/test';
import {startServer} from '../support/serverProcess.js';
import {Tester} from './tester.js';

export {expect};

export const test = base.extend({
  serverSettings: [{}, {option: true}],

  async server({serverSettings}, provide) {
    const server = await startServer(serverSettings);
    await provide(server);
    await server.remove();
  },

  /** Makes a tester of a page. An error that the page logs fails the test. */
  async testerOf({server}, provide) {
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

  tester: ({page, testerOf}, provide) => provide(testerOf(page)),
});
