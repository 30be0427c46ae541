/** What a report says of the reports around it. */
export const historyWords = {
  withdrawn: (day, reason) => `Withdrawn on ${day}: ${reason}`,
  replacedBy: number => `Replaced by report ${number}`,
  sourceCorrected: (number, standing) =>
    `The earlier report ${number} has been corrected since this retest: see report ${standing}`,
  sourceWithdrawn: number =>
    `The earlier report ${number} has been withdrawn since this retest`,
  corrects: 'Corrects report',
  alsoReplaces: 'Also replaces report',
  retestOf: 'Retest of report',
  readings: 'Readings',
  beforeRepair: (day, number) => `Before repair: ${day}, report ${number}`,
  initial: label => `Initial: ${label}`,
  afterRepair: 'After repair',
  beforeRetest: (day, number) => `Earlier test: ${day}, report ${number}`,
  retest: 'Retest',
  failedInspection: 'The device failed its inspection',
  gauge: (gauge, day) => `Gauge ${gauge}, certified ${day}`,
  override: (result, reason) => `Overridden to ${result}: ${reason}`,
  earlierRepairs: day => `Repairs on ${day}`,
};
