import {
  deleteForm,
  forgotForm,
  signInForm,
  signUpForm,
} from './accountForms.js';
import {resetForm, verifyForm} from './linkForms.js';

/**
 * The hosted forms, by path. A form's `check` runs before it is shown, and may give
 * the `text` above it. After `submit`, a form shows its `done` message or, having
 * none, sends the browser to the address that `submit` returned.
 */
export const FORMS = {
  '/sign-in': signInForm,
  '/sign-up': signUpForm,
  '/forgot': forgotForm,
  '/delete-account': deleteForm,
  '/reset': resetForm,
  '/verify': verifyForm,
};
