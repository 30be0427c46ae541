import general from './general';
import records from './records';
import reminders from './reminders';
import sheets from './sheets';
import sync from './sync';
import testing from './testing';

export default {
  ...general,
  ...records,
  ...reminders,
  ...sheets,
  ...sync,
  ...testing,
};
