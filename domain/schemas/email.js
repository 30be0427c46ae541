import difference from 'lodash/difference.js';
import * as z from 'zod';
import {refusals} from '../wording/index.js';
import {choice, email, id, note, optional} from './fields.js';
import {MAX_NOTICES_A_REQUEST, noticeSchema} from './notice.js';

export const MAX_RECIPIENTS = 10;

/** So many PDFs stay well under the size that any mail server takes. */
export const MAX_REPORTS_AN_EMAIL = 25;

/** How many of a send's latest requests are remembered. */
export const MAX_REQUEST_IDS = 20;

const addresses = z.array(email).max(MAX_RECIPIENTS);

const addresseeSchema = z.object({
  address: email,
  role: optional(choice(['customer', 'authority'])),
  partyId: optional(id),
  slot: optional(z.int()),
  again: z
    .boolean()
    .default(false)
    .describe('Send it even if another email has brought it to this address'),
});

const messageSchema = z.object({
  id,
  recipients: z
    .array(email)
    .min(1, refusals.noRecipient)
    .max(MAX_RECIPIENTS, refusals.manyRecipients(MAX_RECIPIENTS)),
  message: note,
});

/** What the tester asks of one report. Sends from before 0.3.0 have no addressees or state. */
export const askedSchema = messageSchema.omit({message: true}).extend({
  reportId: id,
  addressees: optional(z.array(addresseeSchema).max(MAX_RECIPIENTS)).describe(
    'The party that each recipient stands for. The email follows its address.',
  ),
  reportState: optional(choice(['standing', 'replaced', 'withdrawn'])).describe(
    'The report is not sent if it is no longer in this state',
  ),
});

/** What all the sends of one email share. */
export const envelopeSchema = z.object({
  message: note,
  batchId: optional(id).describe('The same for all the sends of one email'),
  part: optional(
    z.object({number: z.int().positive(), count: z.int().positive()}),
  ).describe('Its place among the emails that one was split into'),
});

/** The id makes a repeated request harmless. */
export const emailRequestSchema = askedSchema.omit({reportId: true}).extend({
  ...envelopeSchema.shape,
  id: id.optional(),
  requestId: id.optional().describe('A new one retries a failed send'),
  alongside: z
    .array(askedSchema.partial({recipients: true}))
    .max(MAX_REPORTS_AN_EMAIL - 1)
    .default([])
    .describe('Further reports for the same email, each with a send’s id'),
});

export const askedNoticeSchema = z.object({
  id,
  requestId: id,
  recipients: z
    .array(email)
    .length(1)
    .describe('It follows the address that its sites have when it is sent'),
  notice: noticeSchema,
});

export const noticesRequestSchema = z.object({
  notices: z.array(askedNoticeSchema).min(1).max(MAX_NOTICES_A_REQUEST),
});

/** One report in one email, or a due notice. Those that share a `batchId` go together. */
export const emailSendSchema = askedSchema.extend({
  ...envelopeSchema.shape,
  reportId: optional(id),
  notice: noticeSchema.optional(),
  /** While it is queued: the day's limit was reached. */
  overLimit: z.boolean().optional(),
  requestIds: z.array(id).max(MAX_REQUEST_IDS).default([]),
  status: choice(['queued', 'sent', 'failed']),
  failureKind: optional(
    choice([
      'mayHaveArrived',
      'cancelled',
      'superseded',
      'outdated',
      'dropped',
    ]),
  ),
  dismissed: z.boolean().default(false),
  /** What 0.2.0 kept in place of addressees. */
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
  groups: z.array(z.string()).min(1, refusals.noGroup),
  message: note,
});

export const emailSendType = {
  schema: emailSendSchema.refine(it => !it.reportId !== !it.notice, {
    path: ['reportId'],
    error: refusals.required,
  }),
  parents: {reportId: 'report'},
  writtenWhole: true,
  // A phone that gives a send up may not have heard of its latest try.
  outranks: (stored, sent) =>
    sent.status !== 'sent' &&
    (stored.status !== 'failed' ||
      difference(stored.requestIds, sent.requestIds).length > 0 ||
      difference(stored.delivered, sent.delivered).length > 0),
};
