import * as z from 'zod';
import {id} from './fields.js';

/** The latest are enough, since what follows a test also follows all before it. */
export const MAX_KNOWN_TESTS = 20;

/**
 * The tests of a device that a phone held when it recorded something, so that
 * no clock has to say which came first. Records from before 0.3.0 have none.
 */
export const knownTestIds = z.array(id).max(MAX_KNOWN_TESTS).optional();
