import * as z from 'zod';
import {SIGNATURE_LENGTH, SIGNATURE_PATH} from '../print/signature.js';
import {id} from './fields.js';

/** Never changes: to sign differently is to add another, so old reports keep theirs. */
export const signatureSchema = z.object({
  id,
  path: z.string().max(SIGNATURE_LENGTH, {abort: true}).regex(SIGNATURE_PATH),
});

export const signatureType = {schema: signatureSchema, outranks: () => true};
