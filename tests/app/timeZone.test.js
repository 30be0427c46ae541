import {act} from '@testing-library/react-native';
import {toLocalDay, formatInstant, instantAt, plusDays} from 'domain/index';
import {AppState} from 'react-native';
import {selectToday} from 'store/conditions/slice';
import {createStore} from 'store/index';
import {fakeTheDateOnly} from './phone/clock';
import {system} from './phone/system';

const NOW = Date.parse('2027-01-06T10:20:30Z');

test.each([
  ['Pacific/Kiritimati', '2027-01-07', '00:20', '2027-01-31T18:00Z'],
  ['Pacific/Pago_Pago', '2027-01-05', '23:20', '2027-02-01T19:00Z'],
  ['Asia/Kathmandu', '2027-01-06', '16:05', '2027-02-01T02:15Z'],
])(
  'back in front after travel to %s, today, the time and 08:00 are local with no restart',
  async (zone, day, time, eight) => {
    fakeTheDateOnly(NOW);
    AppState.addEventListener.mockClear();
    const {store, start} = createStore();
    const stop = start(() => {});
    system.travelTo(zone);
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, hear]) =>
        hear('active'),
      ),
    );
    stop();

    expect([selectToday(store.getState()), toLocalDay(NOW)]).toEqual([
      day,
      day,
    ]);
    expect(formatInstant(NOW, 'HH:mm')).toBe(time);
    expect(instantAt('2027-02-01', 8)).toBe(Date.parse(eight));
    expect(plusDays('2027-01-31', 1)).toBe('2027-02-01');
  },
);
