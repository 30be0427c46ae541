import {act, render, waitFor} from '@testing-library/react-native';
import DatePicker from 'common/Field/DatePicker';
import {
  DEFAULT_LOCALE,
  US_LOCALE,
  toLocalDay,
  formatInstant,
  instantAt,
  plusDays,
} from 'domain/index';
import {AppState, Platform} from 'react-native';
import {readPhoneLocale} from 'services/phoneLocale';
import {followTimeZone} from 'services/timeZone';
import {selectToday} from 'store/conditions/slice';
import {createStore} from 'store/index';
import {fakeTheDateOnly} from './phone/clock';
import {system} from './phone/system';
import {tap} from './tester';

const NOW = Date.parse('2027-01-06T10:20:30Z');
const HOME = Intl.DateTimeFormat().resolvedOptions().timeZone;

beforeEach(() => fakeTheDateOnly(NOW));

test.each([
  ['Pacific/Kiritimati', '2027-01-07', '00:20', '2027-01-31T18:00Z'],
  ['Pacific/Pago_Pago', '2027-01-05', '23:20', '2027-02-01T19:00Z'],
  ['Asia/Kathmandu', '2027-01-06', '16:05', '2027-02-01T02:15Z'],
])(
  'back in front after travel to %s, today, the time and 08:00 are local with no restart',
  async (zone, day, time, eight) => {
    AppState.addEventListener.mockClear();
    const {store, start} = createStore();
    const stop = start(() => {});
    system.travelTo(zone);
    await act(async () => system.setAppState('active'));
    stop();

    expect([selectToday(store.getState()), toLocalDay(NOW)]).toEqual([
      day,
      day,
    ]);
    expect(formatInstant(NOW, 'HH:mm')).toBe(time);
    expect(instantAt('2027-02-01', 8)).toBe(Date.parse(eight));
    expect(plusDays('2027-01-31', 1)).toBe('2027-02-01');

    system.resetDateCache();
    expect(formatInstant(NOW, 'HH:mm')).toBe(time);
    expect(instantAt('2027-02-01', 8)).toBe(Date.parse(eight));
  },
);

test('home again, the time is right while Date is still abroad', () => {
  followTimeZone();
  const atHome = formatInstant(NOW, 'HH:mm');
  system.travelTo('Asia/Kathmandu');
  followTimeZone();
  system.resetDateCache();
  system.travelTo(HOME);
  followTimeZone();
  expect(formatInstant(NOW, 'HH:mm')).toBe(atHome);
});

test('half a world from where the app started, the calendar keeps the day that it opens on', async () => {
  system.travelTo('Pacific/Kiritimati');
  followTimeZone();
  const onChange = jest.fn();
  render(<DatePicker label="Date" value="2027-01-06" onChange={onChange} />);
  await tap(/^Date/);
  if (Platform.OS === 'ios') {
    await tap('Done');
  }
  await waitFor(() => expect(onChange).toHaveBeenCalledWith('2027-01-06'));
});

test.each([
  ...['en-US', 'es-US', 'haw-US', 'en-US-u-hc-h23'].map(tag => [
    tag,
    US_LOCALE,
  ]),
  ...['en-AU', 'en', 'en-GB-u-ms-ussystem'].map(tag => [tag, DEFAULT_LOCALE]),
  ...(Platform.OS === 'ios'
    ? [
        ['en-US@rg=auzzzz', DEFAULT_LOCALE],
        ['en-GB@rg=uszzzz', US_LOCALE],
      ]
    : []),
])('a phone set to %s has the region of %s', (locale, expected) => {
  system.locale = locale;
  expect(readPhoneLocale()).toBe(expected);
});
