// A page cannot wake itself at 08:00 without a push service, and we use none.
// With this status nothing is ever scheduled, and Settings says so.

export const notifier = {
  getStatus: async () => 'unsupported',
  cancel: async () => false,
};

export const openNotificationSettings = undefined;

export const watchNotificationTaps = () => () => {};
