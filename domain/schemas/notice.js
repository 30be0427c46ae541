import * as z from 'zod';
import {noticeWords} from '../wording/notices.js';
import {day, id, note, optional} from './fields.js';

export const MAX_NOTICE_DEVICES = 1000;
export const MAX_NOTICES_A_REQUEST = 25;

export const PLACEHOLDER = /\{(\w+)\}/g;
const PLACEHOLDERS = ['{name}', '{due}', '{site}', '{date}'];

/** A device as the phone saw it, so that the server can tell what has happened since. */
const noticeDeviceSchema = z.object({
  id,
  dueOn: optional(day).describe('Its due date, or an earlier retest deadline'),
  lastTestedOn: optional(day),
  knownIds: z
    .array(id)
    .default([])
    .describe('Notices and finished visits that the tester knew of'),
});

/** What a send holds in place of a report. */
export const noticeSchema = z.object({
  customerId: id,
  devices: z.array(noticeDeviceSchema).min(1).max(MAX_NOTICE_DEVICES),
});

const findUnknown = text =>
  text.match(PLACEHOLDER)?.find(it => !PLACEHOLDERS.includes(it));

const wording = note.refine(text => !findUnknown(text), {
  error: ({input}) => noticeWords.unknown(findUnknown(input), PLACEHOLDERS),
});

export const noticeWordingSchema = z.object({
  noticeOpening: wording,
  noticeClosing: wording,
});
