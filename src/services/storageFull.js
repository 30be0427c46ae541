import strings from 'localization/strings';

/** What a write fails with when there is no room. Screens know it by its `code`. */
export const storageFullError = (advice = strings.storageFull.onPhone) =>
  Object.assign(new Error(`${strings.storageFull.title}. ${advice}`), {
    code: 'storageFull',
  });
