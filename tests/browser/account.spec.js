import {enter, PASSWORD} from '../support/signUp.js';
import {expect, test} from './fixtures.js';

test('after Back, signing in as another account opens that one', async ({
  tester,
  server,
  page,
}) => {
  const emails = ['first@example.com', 'second@example.com'];
  await Promise.all(emails.map(email => enter(server.url, 'sign-up', email)));
  async function signIn(email) {
    await tester.fill({Email: email, Password: PASSWORD});
    await tester.tap('Sign in');
    await expect(tester.button('Settings')).toBeVisible();
  }
  await page.goto(server.url);
  await tester.tap('Sign in with email');
  await signIn(emails[0]);
  await page.goBack();
  await signIn(emails[1]);
  await page.reload();
  await tester.tap('Settings');
  await tester.sees(emails[1]);
});

test('a tester changes the password, and deletes the account with it', async ({
  tester,
}) => {
  await tester.signUp();
  await tester.tap('Settings');
  await tester.tap('Change password');
  await tester.fill({
    'Current password': PASSWORD,
    'New password': 'the new password',
  });
  await tester.tap('Save', tester.sheet);
  await tester.sees('Password changed');
  await tester.tap('Delete account');
  await tester.fill({Password: 'the new password'});
  await tester.tap('Delete account and records');
  await expect(tester.button('Sign in with email')).toBeVisible();
  await tester.signUp();
  await tester.sees('Add your first customer to begin');
});
