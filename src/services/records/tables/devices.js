import {fold} from 'domain/index';
import {standing} from './standing';

export const devices = {
  columns: [
    'listed INTEGER',
    'serialKey',
    'make',
    'model',
    'searchText',
    ...standing.columns,
  ],
  copy: (device, deleted) => ({
    listed: Number(!deleted && !device.archived),
    serialKey: fold(device.serial),
    make: device.make,
    model: device.model,
    searchText: fold(`${device.serial} ${device.meterNo}`),
  }),
  indexes: {
    due: 'listed, dueKey, id, siteId, searchText',
    site: 'siteId, listed, dueKey',
    serial: 'serialKey',
    make: 'deleted, make, model',
    ...standing.indexes,
  },
};
