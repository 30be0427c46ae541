import {RATE_LIMITS} from '../limits.js';
import {accountRoutes} from './account.js';
import {requireAccount} from './bearer.js';
import {emailRoutes} from './email.js';
import {noticeRoutes} from './notices.js';
import {toRateLimit} from './rateLimit.js';
import {syncRoutes} from './sync.js';

/** The routes that need a session. The token is checked before a body is read. */
export async function apiRoutes(app, context) {
  app.addHook('onRequest', requireAccount(context.db));
  app.addHook(
    'onRequest',
    app.rateLimit({
      ...toRateLimit(RATE_LIMITS.requests),
      keyGenerator: request => request.account.id,
    }),
  );
  await app.register(accountRoutes, context);
  await app.register(syncRoutes, context);
  await app.register(emailRoutes, context);
  await app.register(noticeRoutes, context);
}
