import {randomUUID} from 'node:crypto';
import {
  completeReport,
  FIELDS_BY_TYPE,
  isInspected,
  newTest,
  toLocalNoon,
  RECORD_TYPES,
  withMark,
  withReading,
} from '../../domain/index.js';

const sample = (type, defaults) => fields =>
  RECORD_TYPES[type].schema.parse({id: randomUUID(), ...defaults, ...fields});

export const aTester = sample('tester', {
  name: 'Sample Tester',
  licenceNo: 'BF-20417',
  unit: 'psi',
});
export const aCustomer = sample('customer', {
  name: 'Harbor Laundry',
  email: 'office@harbor.example',
});
const anAuthority = sample('authority', {
  name: 'Eastport Water',
  reportEmail: 'backflow@water.example',
});
export const aSite = sample('site', {
  address: '14 Dock St',
  city: 'Eastport',
  postcode: '02138',
});
export const aDevice = sample('device', {
  type: 'RPZ',
  make: 'Watts',
  model: '009M2',
  serial: 'A4471',
  sizeMm: 20,
});
export const aGauge = sample('gauge', {
  make: 'Mid-West 845',
  serial: 'G-1001',
  lastCalibrated: '2026-06-01',
});

/** One of each record, linked, in the shape that a draft reads them. */
export function aWorld(fields = {}) {
  const customer = aCustomer(fields.customer);
  const authority = anAuthority(fields.authority);
  const site = aSite({
    customerId: customer.id,
    authorityId: authority.id,
    ...fields.site,
  });
  const device = aDevice({siteId: site.id, ...fields.device});
  const gauge = aGauge(fields.gauge);
  return {
    tester: aTester(fields.tester),
    authority,
    gauge,
    customer,
    site,
    device,
    gauges: [gauge],
    passRules: [],
    passOptions: [],
  };
}

/** A world's records as edits, parents first. */
export const toEdits = world =>
  ['tester', 'authority', 'gauge', 'customer', 'site', 'device'].map(type => ({
    type,
    record: world[type],
  }));

const PASSING = {
  cv1: '6.0',
  relief: '2.5',
  cv2: '1.4',
  airInlet: '1.8',
  cv: '1.6',
  bypassCv1: '6.2',
  bypassRelief: '2.4',
  bypassCv2: '1.5',
  bypassCv: '1.7',
};

/** A draft that is ready to complete. It passes in psi, unless `typed` says otherwise. */
export function aDraft(
  world,
  {typed, id = randomUUID(), testDate = '2026-11-02', ...fields} = {},
) {
  const {device, gauge, tester} = world;
  let draft = newTest({
    id,
    deviceId: device.id,
    unit: tester.unit,
    gaugeId: gauge.id,
  });
  for (const field of FIELDS_BY_TYPE[device.type]) {
    draft = withMark(
      withReading(draft, field, {...PASSING, ...typed}[field]),
      field,
      true,
    );
  }
  return {
    ...draft,
    testDate,
    gaugeCertDate: testDate,
    ...(isInspected(device.type) && {inspectionResult: 'pass'}),
    ...fields,
  };
}

export const completed = (draft, world) =>
  completeReport(draft, world, toLocalNoon(draft.testDate));

export const aReport = (world, fields) =>
  completed(aDraft(world, fields), world);

/** A record as a phone pushes it. */
export const aChange = (type, record, fields) => ({
  type,
  record,
  updatedAt: Date.now() - 1000,
  changeId: randomUUID(),
  deleted: false,
  ...fields,
});

export const toChanges = world =>
  toEdits(world).map(({type, record}) => aChange(type, record));
