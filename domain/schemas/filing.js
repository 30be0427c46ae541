import * as z from 'zod';
import {refusals} from '../wording/index.js';
import {day, id, line, optional} from './fields.js';

export const MAX_EARLIER_FILINGS = 10;

/** One that names no authority counts for any. */
const filed = z.object({
  authorityId: optional(id),
  filedOn: day,
  confirmation: line,
});

/** Says that a report reached its authority by another way than our email. */
export const filingSchema = filed.extend({
  id,
  reportId: id,
  /** With the authorities that its site had before. */
  earlier: z.array(filed).max(MAX_EARLIER_FILINGS).default([]),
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

/** The test dates that a list of reports is narrowed to. Either end may be open. */
export const dayRangeSchema = z
  .object({from: optional(day), to: optional(day)})
  .transform(({from, to}) =>
    from && to && to < from ? {from: to, to: from} : {from, to},
  );

export const filingType = {
  schema: filingSchema,
  parents: {reportId: 'report'},
  fixedId: ({reportId}) => reportId,
};
