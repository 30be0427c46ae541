import * as z from 'zod';
import {id} from './fields.js';

export const signatureSchema = z.object({id, path: z.string().max(20_000)});

export const signatureType = {schema: signatureSchema};
