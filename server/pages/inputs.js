import {ACCOUNT_FIELDS, PASSWORD_LENGTH} from '../../domain/account.js';
import {pages} from './wording.js';

export const EMAIL = {
  name: 'email',
  label: pages.email,
  type: 'email',
  autocomplete: 'username',
  schema: ACCOUNT_FIELDS.shape.email,
};

export const PASSWORD = {
  name: 'password',
  label: pages.password,
  type: 'password',
  autocomplete: 'current-password',
  schema: ACCOUNT_FIELDS.shape.password,
};

export const NEW_PASSWORD = {
  ...PASSWORD,
  autocomplete: 'new-password',
  hint: pages.passwordHint(PASSWORD_LENGTH.min),
  schema: ACCOUNT_FIELDS.shape.newPassword,
};
