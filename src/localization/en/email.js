export default {
  email: {
    action: 'Email',
    title: 'Email this report',
    to: 'To',
    authority: 'Authority',
    others: 'Other addresses',
    othersHint: 'Separate addresses with commas.',
    message: 'Message',
    send: 'Send',
    queued: 'Email queued',
    sends: 'Emails',
    statuses: {queued: 'Queued', sent: 'Sent', failed: 'Failed'},
    waits: 'It goes out as soon as there is a connection.',
    partly: addresses =>
      `${addresses} got it already. Retry goes to the others.`,
    unverified: 'Confirm your email address',
    unverifiedText: address =>
      `Email can be sent once you have opened a link mailed to ${address}.`,
    sendLink: 'Mail me the link',
    linkSent: 'The link is on its way.',
  },
};
