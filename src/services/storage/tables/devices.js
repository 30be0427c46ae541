import {
  formatType,
  toLocationKey,
  toSearchColumns,
  toSearchKey,
} from 'domain/index';
import {dueStatus} from './dueStatus';

export const devices = {
  revision: 3,
  columns: [
    'inService INTEGER',
    'listed INTEGER',
    'serialKey',
    'make',
    'model',
    'locationKey',
    'replacesId',
    'searchText',
    'phrases',
    'ownerId',
    'fullText',
    'fullPhrases',
    ...dueStatus.columns,
  ],
  copy: (device, deleted) => ({
    inService: Number(!deleted && !device.archived),
    // inherited.js then takes out those of a former customer.
    listed: Number(!deleted && !device.archived),
    serialKey: toSearchKey(device.serial),
    make: device.make,
    model: device.model,
    locationKey: toLocationKey(device),
    replacesId: device.replacesId,
    ...toSearchColumns([
      formatType(device),
      toSearchKey(device.serial),
      ...device.aliases,
      device.accountNo,
      device.meterNo,
      device.authorityRef,
      device.make,
      device.model,
      device.locationDesc,
      device.bypass?.serial,
      device.bypass?.make,
      device.bypass?.model,
    ]),
  }),
  indexes: {
    due: 'listed, dueKey, siteId, locationKey, id, ownerId, fullText, fullPhrases',
    site: 'siteId, listed, dueKey',
    location: 'siteId, listed, locationKey',
    serial: 'serialKey',
    replaces: 'replacesId',
    make: 'deleted, make, model',
    ...dueStatus.indexes,
  },
};
