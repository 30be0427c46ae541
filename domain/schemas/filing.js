import * as z from 'zod';
import {day, id, line} from './fields.js';

/** Says that a report reached its authority by another way than our email. */
export const filingSchema = z.object({
  id,
  reportId: id,
  filedOn: day,
  confirmation: line,
});

export const filingType = {
  schema: filingSchema,
  parents: {reportId: 'report'},
  fixedId: ({reportId}) => reportId,
};
