import {findSessionAccount} from '../accounts/sessions.js';
import {Refusal} from '../refusal.js';
import {errors} from '../wording.js';

export const BEARER = [{bearer: []}];

export const readToken = request =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization)?.[1] ?? '';

export function requireSession(found) {
  if (!found) {
    throw new Refusal(401, errors.noSession);
  }
  return found;
}

/** An onRequest hook that sets `request.account`, from the token alone. */
export const requireAccount = db => async request => {
  request.account = requireSession(
    await findSessionAccount(db, readToken(request)),
  );
};
