import {screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {saveRecord} from 'services/storage/edits';
import {aCustomer} from '../support/samples';
import {launch, sees, signedInPhone, tap} from './tester';

async function openCustomers(fontScale) {
  Dimensions.set({window: {width: 1280, height: 800, scale: 2, fontScale}});
  const {db} = await signedInPhone();
  await saveRecord(db, 'customer', aCustomer({name: 'Ashby Dental'}));
  launch();
  await tap('Customers');
  await sees('Ashby Dental');
}

test('a tablet shows a list as a table, whose rows open', async () => {
  await openCustomers(1);
  expect(screen.getByRole('button', {name: 'Sites'})).toBeOnTheScreen();
  await tap('Ashby Dental');
  await sees('Add site');
});

test('with large text it keeps the rows of a phone', async () => {
  await openCustomers(2);
  expect(screen.queryByRole('button', {name: 'Sites'})).toBeNull();
});
