import {getCalibrationDue, fold} from 'domain/index';

export const gauges = {
  columns: ['sortKey', 'active INTEGER', 'calDue'],
  copy: gauge => ({
    sortKey: fold(`${gauge.make} ${gauge.serial}`),
    active: Number(gauge.active),
    calDue: getCalibrationDue(gauge),
  }),
};
