import {counted} from './numbers';

const deleting = (title, body = 'This cannot be undone.') => ({
  title,
  body,
  action: 'Delete',
});

export default {
  moreDetails: 'More details',
  required: 'Required',
  removal: {
    cannot: 'This cannot be deleted',
    blocked: {
      customer: 'Remove or move the sites first',
      site: 'Move or delete its devices first.',
      device: 'A device with reports can only be archived.',
      gauge: 'A gauge that is on a report can only be retired.',
      authority: 'A site uses this authority. Change the site first.',
    },
    onlyDraft:
      'It has a draft test. Open the draft under Test history and tap Discard draft. Then the device can be deleted.',
    confirmReplacement: serial =>
      deleting(
        'Delete this device?',
        `This cannot be undone. ${serial}, which it replaced, comes back onto your lists.`,
      ),
    confirm: {
      customer: deleting('Delete this customer?'),
      site: deleting('Delete this site?'),
      device: deleting('Delete this device?'),
      gauge: deleting('Delete this gauge?'),
      authority: deleting('Delete this authority?'),
      report: {
        title: 'Discard this draft?',
        body: 'Its readings will be lost.',
        action: 'Discard',
      },
    },
  },
  customer: {
    list: 'Customers',
    show: 'Show',
    views: {
      customers: 'Customers',
      devices: 'Devices',
      archived: 'Archived',
      former: 'Former',
    },
    add: 'Add customer',
    details: 'Details',
    edit: 'Edit customer',
    remove: 'Delete customer',
    name: 'Customer name',
    notes: 'Notes',
    addPhone: 'Add another phone',
    addEmail: 'Add another email',
    otherEmail: number => `Email ${number}`,
    removeEmail: number => `Remove email ${number}`,
    billedAtSite: 'Same as the site',
    siteCount: count => counted(count, 'site'),
    empty: {
      title: 'No customers yet',
      text: 'Add one, then its sites and devices.',
    },
  },
  site: {
    list: 'Sites',
    add: 'Add site',
    edit: 'Edit site',
    remove: 'Delete site',
    label: 'Label',
    labelHint: 'Such as “Main plant” or “North field”',
    useBilling: 'Use billing address',
    more: 'Account number, and a contact at the site',
    accountHint: 'The water authority’s number for this site',
    suggested: town => `Suggested from your other sites in ${town}`,
    empty: {title: 'No sites yet', text: 'A site is an address with devices.'},
  },
  device: {
    list: 'Devices',
    add: 'Add device',
    edit: 'Edit device',
    remove: 'Delete device',
    saveAndAdd: 'Save and add another',
    saved: 'Device saved',
    makes: 'Makes',
    earlierModels: 'Earlier models',
    nextDueHint: 'Completing a test sets the next one.',
    nextDueFailedHint:
      'Until it passes, lists show its retest deadline instead.',
    more: 'What it protects, test interval, authority’s ID, account number, notes',
    accountHint: 'Only if it differs from the site’s',
    services: ['Domestic', 'Irrigation', 'Fire'],
    interval: 'Test interval',
    months: months => counted(months, 'month'),
    replaces: 'Replaces',
    replacedBy: 'Replaced by',
    confirmArchive: {
      failed: {
        title: 'Archive a failed device?',
        body: 'It has not passed a retest. Archiving takes it off your lists and stops its reminders. If a new device took its place, use Replace.',
        action: 'Archive',
      },
      overdue: {
        title: 'Archive an overdue device?',
        body: 'Its test is overdue. Archiving takes it off your lists and stops its reminders. If a new device took its place, use Replace.',
        action: 'Archive',
      },
    },
    sameSerial: 'Another device has this serial number',
    archived: 'Archived',
    archivedText: 'It has no reminders. Its history is kept.',
    archive: 'Archive',
    restore: 'Restore',
    askRestore: successor => ({
      title: `${successor} took its place`,
      body: 'Is that device still there too?',
      choices: [
        {label: 'No, archive it', value: 'swap'},
        {label: 'Yes, keep both', value: 'both'},
        {label: 'Cancel'},
      ],
    }),
    replace: 'Replace',
    replacing: serial =>
      `Saving archives ${serial}. This device is due for a test now, and its first report prints both serial numbers.`,
    replaceTitle: 'Replace device',
    history: 'Test history',
    noTests: {title: 'No tests yet', text: 'Tap New test to record the first.'},
    empty: {
      title: 'No devices yet',
      text: 'Add each backflow device at a site.',
    },
    noneArchived: {title: 'No archived devices'},
  },
  gauge: {
    list: 'Gauges',
    add: 'Add gauge',
    edit: 'Edit gauge',
    remove: 'Delete gauge',
    lastCalibrated: 'Last calibration date',
    whyChanged: 'Why has the date changed?',
    recalibrated: 'Recalibrated',
    mistyped: 'It was wrong',
    // By whether it was recalibrated.
    oldDate: {
      true: date => `${date} is kept for earlier tests.`,
      false: date => `${date} is removed.`,
    },
    past: 'Earlier calibrations',
    removePast: date => `Remove ${date}`,
    interval: 'Calibration interval (months)',
    calibrated: date => `Calibrated ${date}`,
    status: 'Status',
    active: 'In use',
    retired: 'Retired',
    empty: {
      title: 'No gauges yet',
      text: 'Every report names the gauge that was used.',
    },
    noneDue: {
      title: 'No gauge is due',
      text: 'All your gauges are in calibration.',
    },
  },
  authority: {
    list: 'Water authorities',
    add: 'Add authority',
    edit: 'Edit authority',
    remove: name => `Delete ${name}`,
    alike: 'You already have an authority with this name',
    use: name => `Use ${name}`,
    rules: 'Its own rules',
    rulesSummary: 'Fixed due dates, days to repair and to file, your number',
    testerNoHint:
      'If it has given you one, its reports print that in place of your usual number.',
    fixedHint:
      'A device stays due in the same month, even if it is tested early or late.',
    filingHint:
      'Counted from the test. Leave it blank if there is no deadline.',
    name: 'Authority name',
    email: 'Email for reports',
    empty: {
      title: 'No authorities yet',
      text: 'Add the water authorities that you send reports to.',
    },
  },
  quickEntry: {
    title: 'New customer',
    start: 'Start test',
    contact: 'Contact details',
    contactSummary: 'Name, phone and email',
  },
  search: {
    label: 'Search',
    placeholder: 'Name, address, phone, serial',
    clear: 'Clear search',
    nothing: {
      title: 'Nothing matches',
      text: 'Try part of a name, address, phone number or serial.',
    },
    start: {
      title: 'Find anything',
      text: 'Type a name, address, phone number, email, serial, make, model, location or report number.',
    },
    onlyArchived: count =>
      count === 1
        ? 'The only match is archived'
        : 'The only matches are archived',
    allArchived: 'Show all archived matches',
    allCustomers: 'Show all matching customers',
    reports: 'Reports',
  },
};
