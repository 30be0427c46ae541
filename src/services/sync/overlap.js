import {yieldToUi} from 'domain/index';

/**
 * Does `work` while a `request` travels, and gives both results. If one fails
 * the other is still waited out, so that no part of a sync outlives it.
 */
export async function overlap(request, work) {
  // The pause lets the request leave before the work takes the thread.
  const outcomes = await Promise.allSettled([request, yieldToUi().then(work)]);
  const failed = outcomes.find(({status}) => status === 'rejected');
  if (failed) {
    throw failed.reason;
  }
  return outcomes.map(({value}) => value);
}
