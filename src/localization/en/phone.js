export default {
  storageFull: {
    title: 'Storage is full',
    onPhone:
      'Free some space on this phone, such as by deleting videos or unused apps, then try again. What was saved before is safe.',
    inBrowser:
      'Free some space on this computer or phone, then try again. Do not clear this site’s data: it holds your unsent work.',
  },
  recordsUnopened:
    'The records on this phone could not be opened. Check that it has free space, then retry.',
  appNotLoaded:
    'Part of the app could not be loaded, perhaps because it has just been updated.',
  screenError: {
    title: 'This screen could not be shown',
    text: 'Your records and test drafts are safe.',
    home: 'Back to Home',
  },
  appVersion: version => `Version ${version}`,
};
