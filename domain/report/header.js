import pick from 'lodash/pick.js';

/** What a report freezes of the records around it, from `readCurrent`'s result. */
export const makeHeader = ({
  customer,
  site,
  authority,
  device,
  predecessor,
  tester,
}) => ({
  customer: pick(customer, ['name', 'contactName', 'phone']),
  site: pick(site, ['label', 'address', 'city', 'postcode']),
  authority: authority ? pick(authority, ['name']) : null,
  device: {
    ...pick(device, ['type', 'make', 'model', 'serial', 'sizeMm', 'meterNo']),
    ...pick(device, ['locationDesc', 'hazard', 'installDate']),
    replacedSerial: predecessor?.serial ?? null,
  },
  tester: pick(tester, ['name', 'company', 'licenceNo', 'licenceExpiry']),
});

/**
 * A correction's header with the customer, site, device and tester as they are
 * now. The serial that the device replaced belongs to the report, and stays.
 */
export const currentHeaderOf = (header, current) =>
  makeHeader({...current, predecessor: {serial: header.device.replacedSerial}});
