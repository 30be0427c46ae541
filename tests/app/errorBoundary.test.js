import {screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {
  launch,
  reading,
  sees,
  signedInPhone,
  startTest,
  tap,
  typeReading,
} from './tester';

const FAILED = 'This screen could not be shown';

const {render} = Text.prototype;

/** Makes any text that matches throw as it is drawn. */
function breakText(pattern) {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  Text.prototype.render = function () {
    if (pattern.test([this.props.children].flat()[0])) {
      throw new TypeError('A part is broken');
    }
    return render.call(this);
  };
}

function mend() {
  Text.prototype.render = render;
}

afterEach(mend);

test('a render error in the test form leads Home, and the draft has the very key that caused it', async () => {
  await signedInPhone();
  await startTest();
  await screen.findByLabelText('Check valve 2 reading');
  breakText(/^Would fail/);
  typeReading('Relief valve', '2.5');
  typeReading('Check valve 1', '4.2');
  await sees(FAILED);
  await sees(/Version 3\.2\.1 \(45\)\s+TypeError: A part is broken/);

  await tap('Back to Home');
  await screen.findByRole('button', {name: 'Draft tests: 1'});
  expect(screen.queryByText(FAILED)).not.toBeOnTheScreen();
  mend();
  await tap('Draft tests: 1');
  await tap(/A4471/);
  await screen.findByLabelText('Check valve 2 reading');
  expect(reading('Check valve 1')).toHaveDisplayValue('4.2');
  expect(reading('Relief valve')).toHaveDisplayValue('2.5');
});

test('a render error on Home itself can be tried again', async () => {
  await signedInPhone();
  breakText(/^New test$/);
  launch();
  await sees(FAILED);
  mend();
  await tap('Back to Home');
  expect(await sees('New test')).toBeOnTheScreen();
});

test('a render error in a dialog, outside any screen, leads Home too', async () => {
  await signedInPhone();
  launch();
  await tap('Settings');
  await sees('Version 3.2.1 (45)');
  breakText(/^Sign out\?$/);
  await tap('Sign out');
  await sees(FAILED);
  await tap('Back to Home');
  expect(await sees('New test')).toBeOnTheScreen();
});
