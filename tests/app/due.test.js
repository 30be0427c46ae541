import {screen} from '@testing-library/react-native';
import {Linking, Platform} from 'react-native';
import {fakeTheDateOnly} from './phone/clock';
import {system} from './phone/system';
import {launch, sees, signedInPhone, tap} from './tester';

const lastOpened = () => decodeURIComponent(Linking.openURL.mock.lastCall[0]);

beforeEach(() => fakeTheDateOnly(new Date(2027, 0, 6, 10)));

test('Call, Text and Email open the phone’s own apps, with the notice written', async () => {
  await signedInPhone({
    tester: {company: 'A+ & 100% Co'},
    site: {contactName: 'Lee', contactPhone: '(555) 010-2200 ext. 4'},
    device: {enteredDue: {dueOn: '2027-01-02', enteredOn: '2026-06-01'}},
  });
  const due =
    'Hello, the backflow prevention device at 14 Dock St was due for testing on 2 Jan 2027.';
  launch();
  await tap('Year ahead');
  await tap('1 device');
  await tap(/^Harbor Laundry/);
  await tap('Call');
  await sees('Called 6 Jan');
  expect(lastOpened()).toBe('tel:5550102200');
  await tap('Text');
  await sees('Texted 6 Jan');
  expect(lastOpened()).toMatch(/^sms:5550102200[?&]body=/);
  const company = Platform.OS === 'ios' ? 'A+ & 100% Co' : 'A＋ and 100％ Co';
  expect(system.readText()).toBe(
    `${due} Which day would suit you? Sample Tester, ${company}\n\nTo stop these notices, reply “No notices”.`,
  );
  await tap('Email');
  await sees('Emailed 6 Jan');
  expect(lastOpened()).toContain(
    `mailto:office@harbor.example?subject=Backflow test due at 14 Dock St&body=${due}\r\n\r\n14 Dock St, Eastport 02138\r\n- RPZ · A4471`,
  );
});

test('booking says when a visit is after a due date, or takes a device from another visit', async () => {
  await signedInPhone({
    device: {enteredDue: {dueOn: '2027-01-10', enteredOn: '2026-06-01'}},
  });
  launch();
  await tap(/^Due in 30 days/);
  await tap(/^Harbor Laundry/);
  await tap('Book visit');
  await tap('In a week', {role: 'radio'});
  await sees(/^A device is due before that day, on 10\sJan$/);
  await tap('Save');
  await sees('Booked 13 Jan (late)');
  await tap('Book visit');
  await tap('Tomorrow', {role: 'radio'});
  await sees('1 device will move here from another booked visit');
  expect(screen.queryByText(/due before that day/)).toBeNull();
});

test('Home shows an expiring licence, and no gauge in use is not said to be in calibration', async () => {
  await signedInPhone({
    tester: {licenceExpiry: '2027-01-20'},
    gauge: {active: false},
  });
  launch();
  await sees('Your licence expires on 20 Jan 2027');
  await tap('Gauges due: 0');
  await sees(/No gauges/);
  expect(screen.queryByText(/in calibration/)).not.toBeOnTheScreen();
});
