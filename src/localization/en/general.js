import {counted, grouped} from './numbers';

export default {
  product: 'Backflow Recorder',
  ok: 'OK',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  done: 'Done',
  save: 'Save',
  edit: 'Edit',
  moreActions: 'More actions',
  retry: 'Retry',
  addNew: 'Add new',
  choose: 'Choose',
  chooseDate: 'Choose a date',
  clear: label => `Clear ${label.toLowerCase()}`,
  withUnit: (label, unit) => `${label} (${unit})`,
  notSet: 'Not set',
  noOptions: 'Nothing to choose from yet.',
  loading: 'Loading',
  draft: 'Draft',
  newTest: 'New test',
  count: grouped,
  deviceCount: count => counted(count, 'device'),
  notSaved: 'Not saved',
  notRead: 'The records could not be read',
  notOpened: 'That could not be opened',
  gone: {
    title: 'This record is not here',
    text: 'It was deleted, or has not reached this phone yet.',
  },
  leave: {
    title: 'Discard your changes?',
    body: 'What you entered has not been saved.',
    action: 'Discard',
    cancel: 'Keep editing',
  },
  network: {
    unreachable: 'The server cannot be reached. Check your connection.',
    answered: status => `The server answered with error ${status}.`,
  },
  startup: {
    blocked: 'The app cannot start',
    otherTab: {
      title: 'The app is open in another tab',
      text: 'It works in one tab at a time. If it does not move here, close the other tab.',
      action: 'Use it here',
    },
    insecure:
      'A browser keeps records only for an https:// address or localhost.',
    newerData:
      'These records were saved by a newer version. Update the app to open them.',
  },
};
