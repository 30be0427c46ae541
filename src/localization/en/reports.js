export default {
  report: {
    title: 'Report',
    locked: 'This report is completed, so it cannot be changed.',
    lockedTitle: 'Completed and locked',
    lockedText: 'To change it, make a correction. Both reports are kept.',
    lockedPill: 'Locked',
    kinds: {test: 'Test', retest: 'Retest', correction: 'Correction'},
    draftResults: {
      pass: 'Would pass',
      fail: 'Would fail',
      incomplete: 'Incomplete',
    },
    noDate: 'No date yet',
    outdated: 'Earlier test changed',
    imported: 'From your imported list',
    openReplacement: 'Open the correction',
    updateRetest: 'Update this retest',
    correct: 'Correct this report',
    retest: 'Repair and retest',
    nextDevice: 'Next device',
    next: device => `Next: ${device}`,
    progress: (done, total) => `${done} of ${total} done`,
    done: 'Done',
    openDevice: 'Open device',
    home: 'Home',
    withdrawal: {
      open: 'Withdraw this report',
      title: 'Withdraw this report?',
      text: 'Use this for a test on the wrong device, or one that was recorded twice. The report and its corrections are kept, marked Withdrawn, and no longer set the device’s result or due date. This cannot be undone.',
      failureStands: date =>
        `The failed test of ${date} then counts again, and the device needs a retest.`,
      reason: 'Reason',
      action: 'Withdraw',
      done: 'Report withdrawn',
      resend:
        'The reason is printed on the report. If you have sent or filed it, tell the recipients.',
    },
    draftExists: {
      title: 'This device has a draft',
      choices: [
        {label: 'Continue draft', value: 'draft'},
        {label: 'Start a new one', value: 'new'},
      ],
      body: draft => `${draft}\nContinue it, or keep it and start a new one.`,
    },
    form: {
      corrects: number => `Replaces report ${number}. Both are kept.`,
      retestOf: number =>
        `Retest of report ${number}. Both sets of readings are printed.`,
      notRetest: 'Record it as a separate test',
      testedSince: (date, result, overrules) =>
        `Since you began this draft, a ${result} dated ${date} has been recorded. ${overrules ? 'This report will set the device’s result in its place' : 'This report is older, and will not set the device’s result'}`,
      deviceArchived:
        'This device has been archived or replaced. Check that it is the one that you tested.',
      deviceMoved: (customer, site) =>
        `This device is now listed under ${customer}, at ${site}. The report will say so.`,
      failurePassed:
        'The failed test has been corrected to a Pass, so this is no longer a retest.',
      correctedMeanwhile: number =>
        `Report ${number} has corrected this test since you began. This draft does not have its changes, and will replace it.`,
      withdrawnMeanwhile:
        'This test has been withdrawn, so this correction will not count.',
      failureWithdrawn:
        'The failed test has been withdrawn, so this is no longer a retest.',
      failureCorrected: number =>
        `The failed test has been corrected. This takes its readings from report ${number}.`,
    },
    chart: {
      title: 'Readings over the years',
      value: (value, converted) => (converted ? `≈${value}` : value),
      point: (date, reading, limit, verdict) =>
        `${date}: ${reading}, minimum ${limit}, ${verdict}`,
    },
    overtaken: {
      title: device => `${device} was corrected on two phones`,
      text: (standing, replaced) =>
        `Report ${standing} was completed last, so it is the one that counts. Report ${replaced} is replaced.`,
      open: 'Check the report',
    },
  },
};
