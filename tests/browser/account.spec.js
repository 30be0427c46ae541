import {enter, PASSWORD, postForm} from '../support/signUp.js';
import {expect, test} from './fixtures.js';

test('after Back, signing in as another account opens that one, and a launch erases the first once it is deleted', async ({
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
  await postForm(`${server.url}/delete-account`, {
    email: emails[0],
    password: PASSWORD,
  });
  await page.reload();
  await expect
    .poll(() => page.evaluate('localStorage.earlierAccount'))
    .toContain('erased');
  await tester.tap('Settings');
  await tester.sees(emails[1]);
});

test('a tester changes the password and deletes the account, though answers are lost', async ({
  tester,
  page,
}) => {
  const loseAnswers = times =>
    page.route(
      '**/account/*',
      route => route.fetch().then(() => route.abort()),
      {times},
    );
  await tester.signUp();
  await tester.tap('Settings');
  await tester.tap('Change password');
  await tester.fill({
    'Current password': PASSWORD,
    'New password': 'the new password',
  });
  await loseAnswers(2);
  await tester.tap('Save', tester.sheet);
  await tester.sees('Not known if it worked');
  await expect(tester.text('Not saved')).toHaveCount(0);
  await tester.tap('Save', tester.sheet);
  await tester.sees('Password changed');
  await tester.tap('Delete account');
  await tester.fill({Password: 'the new password'});
  await loseAnswers(1);
  await tester.tap('Delete account and records');
  await tester.sees('The account was deleted');
  await tester.signUp();
  await tester.sees('Add your first customer to begin');
});
