import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const optionsFor = name => ({
  service: `com.backflowrecorder.${name}`,
  // "This device only" keeps it out of backups that move to another phone.
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
});

export async function readSecret(name) {
  const entry = await getGenericPassword(optionsFor(name));
  return entry ? JSON.parse(entry.password) : null;
}

export const writeSecret = (name, value) =>
  setGenericPassword(name, JSON.stringify(value), optionsFor(name));

export const removeSecret = name => resetGenericPassword(optionsFor(name));
