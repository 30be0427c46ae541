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

// Android's words for a secret whose key is gone. Its code is that of any other fault.
const UNDECRYPTABLE = /Decryption failed|Could not decrypt/;

export async function readSecret(name) {
  const entry = await getGenericPassword(optionsFor(name)).catch(error =>
    UNDECRYPTABLE.test(error.message) ? null : Promise.reject(error),
  );
  return entry ? JSON.parse(entry.password) : null;
}

export const writeSecret = (name, value) =>
  setGenericPassword(name, JSON.stringify(value), optionsFor(name));

export const removeSecret = name => resetGenericPassword(optionsFor(name));
