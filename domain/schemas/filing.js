import * as z from 'zod';
import {refusals} from '../wording/index.js';
import {day, id, line} from './fields.js';

/** Says that a report reached its authority by another way than our email. */
export const filingSchema = z.object({
  id,
  reportId: id,
  filedOn: day,
  confirmation: line,
});

/** What the tester enters to mark reports filed on the given day. */
export const filingFormSchemaOn = today =>
  z.object({
    filedOn: day.refine(date => date <= today, refusals.future),
    confirmation: line,
  });

export const filingType = {
  schema: filingSchema,
  parents: {reportId: 'report'},
  fixedId: ({reportId}) => reportId,
};
