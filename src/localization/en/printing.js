export default {
  printing: {
    share: 'Share',
    shareMany: count => (count === 1 ? 'Share the PDF' : `Share ${count} PDFs`),
    making: ({done, total}) => `Making PDF ${done + 1} of ${total}`,
    notShared: 'Not shared',
    tooMany: max => `Up to ${max} reports can be shared at once.`,
    unsigned: 'Not signed. The PDF has a line to sign on.',
  },
  signature: {
    title: 'Signature',
    yours: 'Your signature',
    add: 'Add signature',
    redraw: 'Draw again',
    remove: 'Remove',
    clear: 'Clear',
    pad: 'Signature pad',
    hint: 'Sign in the box with your finger. You only do this once.',
    signs: 'Completing a test signs its report with this.',
    signsThis: 'Completing signs this report.',
    none: 'With no signature, a report has a line to sign on.',
    confirmRemoval: {
      title: 'Remove your signature?',
      body: 'New reports will have a line to sign on. Completed reports keep their signature.',
      action: 'Remove',
    },
  },
};
