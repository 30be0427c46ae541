import {withDatabase} from '../database/open.js';
import {createMailer} from '../mail/mailer.js';
import {digestNotifier} from '../reminders/digest.js';
import {runReminderJob} from '../reminders/job.js';
import {readSettings} from '../settings.js';
import {errors} from '../wording.js';

export async function run() {
  const settings = readSettings();
  const mailer = createMailer(settings);
  if (!mailer.configured) {
    throw new Error(errors.noMail);
  }
  const {reminders, testers, failures} = await withDatabase(settings, db =>
    runReminderJob({db, notifier: digestNotifier(mailer)}),
  );
  const summary = `Reminders sent: ${reminders}. Testers reminded: ${testers}.`;
  if (failures.length > 0) {
    throw new Error([summary, ...failures].join('\n'));
  }
  return summary;
}
