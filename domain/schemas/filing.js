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

/** What the tester enters to mark `reports` filed on the given day. */
export const filingFormSchemaOn = (today, reports) =>
  z.object({
    filedOn: day
      .refine(date => date <= today, refusals.future)
      .refine(
        date => reports.every(it => it.testDate <= date),
        refusals.filedBeforeTest,
      ),
    confirmation: line,
  });

export const filingType = {
  schema: filingSchema,
  parents: {reportId: 'report'},
  fixedId: ({reportId}) => reportId,
};
