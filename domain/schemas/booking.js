import * as z from 'zod';
import {dueRefusals} from '../due/wording.js';
import {parseTime} from '../testing/time.js';
import {refusals} from '../wording/index.js';
import {CONTACT_WAYS} from './contact.js';
import {choice, day, id, line, note, optional} from './fields.js';

export const MAX_BOOKED_DEVICES = 500;

const deviceIds = z
  .array(id)
  .max(MAX_BOOKED_DEVICES, dueRefusals.tooManyDevices(MAX_BOOKED_DEVICES));

/** 0.2.0 had one booking a site, with a cut-off in place of `deviceIds`, and the last contact. */
const EARLIER_FIELDS = {
  dueBy: day.nullish(),
  includesUndated: z.boolean().optional(),
  contactedOn: day.nullish(),
  contactedBy: choice(CONTACT_WAYS).nullish(),
};

/**
 * A visit to some of a site's devices. A test or a skip from `bookedOn` onwards can
 * settle a device, unless it is among the `knownIds`, which were there when it was booked.
 */
export const bookingSchema = z.object({
  id,
  siteId: id,
  bookedFor: optional(day),
  time: optional(z.iso.time({precision: -1})),
  note,
  deviceIds: deviceIds.optional(),
  bookedOn: day.optional(),
  knownIds: z
    .array(id)
    .max(4 * MAX_BOOKED_DEVICES)
    .optional(),
  ...EARLIER_FIELDS,
});

/** The day of a visit to come, as it may be entered today. */
export const visitDayOn = today =>
  day.refine(date => date >= today, dueRefusals.pastDay);

/** What booking asks for. `deviceIds` is null while the suggested devices are left as they are. */
export const bookingFormSchemaOn = today =>
  z.object({
    bookedFor: visitDayOn(today),
    time: line
      .refine(text => !text || parseTime(text), {error: () => refusals.time})
      .transform(parseTime),
    note,
    deviceIds: deviceIds.min(1, dueRefusals.noDevice).nullable(),
  });

export const bookingType = {
  schema: bookingSchema,
  parents: {siteId: 'site'},
  references: {deviceIds: 'device'},
  goesWithParent: true,
};
