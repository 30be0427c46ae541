import * as z from 'zod';
import {email} from './schemas/fields.js';
import {refusals} from './wording/index.js';

// What the hosted pages, the API and the app's own forms take.

export const PASSWORD_LENGTH = {min: 10, max: 200};

const badLength = `Use ${PASSWORD_LENGTH.min} to ${PASSWORD_LENGTH.max} characters`;
const password = z
  .string(refusals.required)
  .max(PASSWORD_LENGTH.max, badLength);

export const ACCOUNT_FIELDS = z.object({
  email: email.transform(address => address.toLowerCase()),
  password: password.min(1, refusals.required),
  newPassword: password.min(PASSWORD_LENGTH.min, badLength),
});

export const emailChangeSchema = ACCOUNT_FIELDS.omit({newPassword: true});
export const passwordChangeSchema = ACCOUNT_FIELDS.omit({email: true});
export const deletionSchema = ACCOUNT_FIELDS.pick({password: true});
