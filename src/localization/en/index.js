import account from './account';
import due from './due';
import email from './email';
import general from './general';
import lists from './lists';
import locale from './locale';
import mending from './mending';
import notices from './notices';
import phone from './phone';
import printing from './printing';
import records from './records';
import reminders from './reminders';
import reports from './reports';
import spreadsheets from './spreadsheets';
import sync from './sync';
import testing from './testing';

export default {
  ...account,
  ...due,
  ...email,
  ...general,
  ...lists,
  ...locale,
  ...mending,
  ...notices,
  ...phone,
  ...printing,
  ...records,
  ...reminders,
  ...reports,
  ...spreadsheets,
  ...sync,
  ...testing,
};
