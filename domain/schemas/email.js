import * as z from 'zod';
import {refusals} from '../wording/index.js';
import {choice, email, id, note, optional} from './fields.js';

export const MAX_RECIPIENTS = 10;

/** So many PDFs stay well under the size that any mail server takes. */
export const MAX_REPORTS_AN_EMAIL = 25;

/** How many of a send's latest requests are remembered. */
export const MAX_REQUEST_IDS = 20;

const addresses = z.array(email).max(MAX_RECIPIENTS);

const messageSchema = z.object({
  id,
  recipients: z
    .array(email)
    .min(1, refusals.noRecipient)
    .max(MAX_RECIPIENTS, refusals.manyRecipients(MAX_RECIPIENTS)),
  message: note,
  attempt: z.int().min(1).max(1000).default(1),
});

/** What the tester asks for. The id makes a repeated request harmless. */
export const emailRequestSchema = messageSchema.extend({
  requestId: id
    .optional()
    .describe('A new one retries a failed send, whatever its attempt'),
  batchId: id.nullish().describe('The same for all the sends of one email'),
  alongside: z
    .array(z.object({id, reportId: id}))
    .max(MAX_REPORTS_AN_EMAIL - 1)
    .default([])
    .describe('Further reports for the same email, each with a send’s id'),
});

/** One report in one email. Those that share a `batchId` go together. */
export const emailSendSchema = messageSchema.extend({
  reportId: id,
  batchId: optional(id),
  requestIds: z.array(id).max(MAX_REQUEST_IDS).default([]),
  status: choice(['queued', 'sent', 'failed']),
  failureKind: optional(choice(['mayHaveArrived', 'cancelled', 'superseded'])),
  /** Which recipients stood for whom when the server took it. */
  roles: optional(z.object({customer: addresses, authority: addresses})),
  delivered: addresses,
  error: z.string().max(10_000).nullable(),
  requestedAt: z.iso.datetime(),
  sentAt: z.iso.datetime().nullable(),
});

/** The send sheet: addresses that were `chosen`, and `others` as typed. */
export const emailFormSchema = z
  .object({id, chosen: z.array(email), others: z.string(), message: note})
  .transform(({chosen, others, ...rest}, context) => {
    const typed = others.split(/[\s,;]+/).filter(Boolean);
    const invalid = typed.find(address => email.safeParse(address).error);
    const {data, error} = messageSchema.safeParse({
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

/** The sheet that sends many reports: to whom, and with what message. */
export const bulkEmailFormSchema = z.object({
  roles: z.array(z.string()).min(1, refusals.choose),
  message: note,
});

export const emailSendType = {
  schema: emailSendSchema,
  parents: {reportId: 'report'},
  writtenWhole: true,
  // A phone that gives a send up may not have heard that it went.
  outranks: (stored, sent) =>
    stored.status === 'sent' ||
    (stored.status === 'failed' &&
      sent.status === 'failed' &&
      stored.attempt >= sent.attempt),
};
