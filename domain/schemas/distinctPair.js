import * as z from 'zod';
import {id} from './fields.js';

/** "Not the same", said of two alike customers. It is no edit of either, so no other phone's edit can undo it. */
export const distinctPairType = {
  schema: z.object({id, customerIds: z.array(id).length(2)}),
};
