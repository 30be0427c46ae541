import {OverLimit} from '../accounts/allowances.js';

/** One of `RATE_LIMITS`, as the options of @fastify/rate-limit. */
export const toRateLimit = limit => ({
  max: limit.max,
  timeWindow: limit.window,
  errorResponseBuilder: (request, {ttl}) =>
    new OverLimit(limit, Date.now() + ttl),
});
