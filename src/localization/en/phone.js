export default {
  ampersand: 'and',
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
  installOffer: {
    title: 'Add this app to your home screen',
    text: 'This browser may clear work that has not synced yet. Installing helps to keep it, and the app opens with no signal.',
    inSafari:
      'Safari clears a site that is unused for seven days, with any work that has not synced. Once Home says Synced, tap Share, then Add to Home Screen (Add to Dock on a Mac), and sign in there.',
    install: 'Install',
    decline: 'No thanks',
  },
  screenError: {
    title: 'This screen could not be shown',
    text: 'Your records and test drafts are safe.',
    home: 'Back to Home',
  },
  appVersion: version => `Version ${version}`,
};
