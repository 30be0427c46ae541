import {randomUUID} from 'node:crypto';
import range from 'lodash/range.js';
import {
  makeRetest,
  buildHistory,
  completeReport,
  continueStroke,
  describeReport,
  DEVICE_TYPES,
  hasBypass,
  toLocalNoon,
  startStroke,
} from '../../domain/index.js';
import {aDraft, aWorld} from './samples.js';

/** A run of loops, as a finger would draw it. */
export const aSignature = (loops = 7) => ({
  id: randomUUID(),
  path: range(0, loops * 2 * Math.PI, 0.25)
    .map(t => ({
      x: 70 + 10 * t + 26 * Math.cos(t),
      y: 170 - (30 + 70 / (1 + t / 4)) * Math.sin(t) * Math.cos(t / 9),
    }))
    .reduce((path, at) => (path ? continueStroke : startStroke)(path, at), ''),
});

const signature = aSignature();

/** Records with every printed field filled in. */
export const aFullWorld = (type, {customer, site, device, tester} = {}) =>
  aWorld({
    customer: {
      contactName: 'Front office',
      phone: '555-010-2200',
      address: 'PO Box 1180\nEastport MA 02139',
      ...customer,
    },
    site: {label: 'Main plant', region: 'MA', accountNo: '4410-0277', ...site},
    device: {
      type,
      sizeMm: hasBypass(type) ? 150 : 20,
      locationDesc: 'Pit behind the boiler room',
      hazard: 'high',
      installDate: '2019-05-06',
      meterNo: 'M-77120',
      protects: hasBypass(type) ? 'Fire' : 'Domestic',
      authorityRef: 'EW-009312',
      bypass: {make: 'Ames', model: '4000B', serial: 'B-5521', sizeMm: 10},
      ...device,
    },
    tester: {
      company: 'Sample Backflow Testing',
      companyAddress: '220 Mill Road\nNorthbay MA 02150',
      companyPhone: '555-010-4400',
      licenceExpiry: '2028-06-30',
      signatureId: signature.id,
      ...tester,
    },
  });

const DETAILS = {
  testTime: '09:40',
  installation: 'existing',
  properlyInstalled: true,
  linePressure: {text: '62', value: 62},
  shutOff1: 'held',
  shutOff2: 'held',
};

const REPAIRS =
  'Cleaned. Flushed. New disc. The first check’s seat was scored by grit, so it was replaced along with all O-rings.';

const OVERRIDE = {
  typed: {cv1: '4.8'},
  override: true,
  overrideTo: 'pass',
  overrideReason:
    'The authority accepts 4.5 psi on this line, by its letter of 3 March.',
};

const LAPSED_GAUGE = {gaugeCertDate: '2025-01-01'};

function complete(world, fields, failed) {
  const draft = aDraft(world, {...DETAILS, ...fields});
  return completeReport(
    failed ? makeRetest(failed, draft) : draft,
    {...world, history: buildHistory(failed ? [failed] : [])},
    toLocalNoon(draft.testDate),
  );
}

export const describeSample = (world, fields) =>
  describeReport(complete(world, fields), {signature});

function describeRetest(type, fields) {
  const world = aFullWorld(type);
  const failed = complete(world, {
    typed: {cv1: '0.6'},
    testDate: '2026-10-28',
    repairs: 'Flushed.',
    ...LAPSED_GAUGE,
  });
  const retest = complete(world, {repairs: REPAIRS, ...fields}, failed);
  const history = buildHistory([failed, retest]);
  return describeReport(retest, {history, signature});
}

function describeWithdrawn() {
  const report = complete(aFullWorld('DC'));
  const withdrawal = {
    reportId: report.id,
    withdrawnOn: '2026-11-03',
    reason: 'Recorded on the wrong device',
  };
  const history = buildHistory([report], [withdrawal]);
  return describeReport(report, {history, signature});
}

/** Described reports of every kind that has to fit one page, by name. */
export const describeSamples = () => ({
  ...Object.fromEntries(
    DEVICE_TYPES.map(type => [type, describeSample(aFullWorld(type))]),
  ),
  bare: describeReport(complete(aWorld())),
  fail: describeSample(aFullWorld('RPZ'), {typed: {cv1: '4.2'}}),
  override: describeSample(aFullWorld('RPZ'), OVERRIDE),
  retest: describeRetest('RPZ'),
  detectorRetest: describeRetest('RPDA', {
    ...OVERRIDE,
    ...LAPSED_GAUGE,
    shutOff2: 'leaked',
    bypassMeterReading: '000412',
    comments: 'The pit holds water after rain. Advised the owner to drain it.',
  }),
  withdrawn: describeWithdrawn(),
  longNames: describeSample(
    aFullWorld('PVB', {
      customer: {
        name: 'Nguyễn Thị Phương Commercial Linen Services of Eastport and Northbay, trading as Πλυντήρια Λιμανιού',
        contactName: 'Łucja Øvergård',
      },
      site: {
        label: 'Главный корпус',
        address: 'Building 4, Rear Service Lane, 1400 Old Dockyard Boulevard',
      },
      device: {sizeMm: 10},
      tester: {unit: 'kPa'},
    }),
    {
      typed: {airInlet: '12.4', cv: '11'},
      linePressure: {text: '430', value: 430},
    },
  ),
});
