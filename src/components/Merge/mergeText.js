import {
  formatDay,
  formatDevice,
  formatSite,
  formatSize,
  joinParts,
  labels,
  terms,
} from 'domain/index';
import strings from 'localization/strings';
import pick from 'lodash/pick';

const NAMES = {customer: it => it.name, site: formatSite, device: formatDevice};

export const formatRecord = (type, record) => NAMES[type](record);

/** What the preview shows of each type, in order: by field, its label. */
export const getFieldLabels = type =>
  ({
    customer: {
      name: strings.customer.name,
      ...pick(labels, 'contactName', 'phone', 'otherPhone'),
      ...pick(labels, 'email', 'otherEmails'),
      address: labels.billingAddress,
      notes: strings.customer.notes,
      aliases: strings.merge.aliases,
      childCount: strings.site.list,
    },
    site: {
      customerId: labels.customer,
      label: strings.site.label,
      address: labels.streetAddress,
      ...pick(labels, 'city', 'region', 'postcode', 'accountNo'),
      authorityId: labels.authority,
      contactName: labels.siteContact,
      contactPhone: labels.sitePhone,
      contactEmail: labels.siteEmail,
      accessNotes: labels.accessNotes,
      childCount: strings.device.list,
    },
    device: {
      siteId: labels.site,
      ...pick(labels, 'type', 'typeName', 'serial', 'make', 'model'),
      sizeMm: labels.size,
      locationDesc: labels.location,
      ...pick(labels, 'hazard', 'installDate', 'meterNo', 'accountNo'),
      ...pick(labels, 'bypass', 'protects', 'authorityRef', 'intervalMonths'),
      notes: labels.deviceNotes,
      nextDue: strings.merge.nextDue,
    },
  })[type];

const FORMATS = {
  type: type => terms.shortDeviceTypes[type],
  sizeMm: formatSize,
  hazard: hazard => terms.hazards[hazard],
  installDate: day => formatDay(day),
  nextDue: day => formatDay(day),
  bypass: ({serial, make, model, sizeMm}, unit) =>
    joinParts([serial, make, model, sizeMm && formatSize(sizeMm, unit)]),
};

/** A field's value as text. `names` has those of the records that it may name by id. */
export const formatValue = (field, value, {names, unit}) =>
  value
    ? (FORMATS[field]?.(value, unit) ??
      names.get(value) ??
      joinParts([value].flat()))
    : '';
