import * as z from 'zod';
import {refusals} from '../wording/index.js';
import {choice, email, id, note} from './fields.js';

const MAX_RECIPIENTS = 10;

/** What the tester asks for. The id makes a repeated request harmless. */
export const emailRequestSchema = z.object({
  id,
  recipients: z
    .array(email)
    .min(1, refusals.noRecipient)
    .max(MAX_RECIPIENTS, refusals.manyRecipients(MAX_RECIPIENTS)),
  message: note,
  attempt: z.int().min(1).max(1000).default(1),
});

export const emailSendSchema = emailRequestSchema.extend({
  reportId: id,
  status: choice(['queued', 'sent', 'failed']),
  delivered: z.array(email).max(MAX_RECIPIENTS),
  error: z.string().max(10_000).nullable(),
  requestedAt: z.iso.datetime(),
  sentAt: z.iso.datetime().nullable(),
});

/** The send sheet: addresses that were `chosen`, and `others` as typed. Gives a request. */
export const emailFormSchema = z
  .object({id, chosen: z.array(email), others: z.string(), message: note})
  .transform(({chosen, others, ...rest}, context) => {
    const typed = others.split(/[\s,;]+/).filter(Boolean);
    const invalid = typed.find(address => email.safeParse(address).error);
    const {data, error} = emailRequestSchema.safeParse({
      ...rest,
      recipients: [...chosen, ...typed],
    });
    if (error) {
      const message = invalid
        ? refusals.notAnAddress(invalid)
        : error.issues[0].message;
      context.addIssue({code: 'custom', path: ['others'], message});
    }
    return data;
  });

export const emailSendType = {
  schema: emailSendSchema,
  parents: {reportId: 'report'},
  writtenWhole: true,
};
