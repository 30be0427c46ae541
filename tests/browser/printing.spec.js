import {expect, test} from '@playwright/test';
import {asRetestOf, describeReport, reportHtml} from '../../domain/index.js';
import {aDraft, aReport, aWorld, completed} from '../support/samples.js';

const world = aWorld({
  customer: {
    name: 'Harbor Laundry and Commercial Linen Services of Eastport 株式会社 港クリーニング',
    contactName: 'مكتب الاستقبال',
    phone: '555 0100',
  },
  site: {
    label: 'Главный корпус',
    address: 'Building 4, Rear Service Lane, 1400 Old Dockyard Boulevard',
  },
  authority: {name: 'Eastport and Northbay Joint Water and Sewerage Authority'},
  device: {
    locationDesc: 'Pit behind the boiler room, under the steel plate',
    hazard: 'high',
    installDate: '2019-05-06',
    meterNo: 'M-77120',
  },
  tester: {company: 'Sample Backflow Testing Ltd', licenceExpiry: '2028-06-30'},
});

const details = {
  linePressure: {text: '62', value: 62},
  shutOff1: 'held',
  shutOff2: 'held',
  repairs:
    'Cleaned. Flushed. New disc. New spring. The first check’s seat was scored by grit, so it was replaced along with all O-rings.',
};
const failed = aReport(world, {...details, typed: {cv1: '4.2'}});
const warned = {
  ...details,
  typed: {cv1: '4.8', relief: '25'},
  gaugeCertDate: '2025-01-01',
  shutOff2: 'leaked',
};
const override = {
  ...warned,
  override: true,
  overrideReason:
    'The authority accepts 4.5 psi on this line, by its letter of 3 March.',
};

for (const [name, report] of Object.entries({
  pass: aReport(world, details),
  fail: failed,
  override: aReport(world, override),
  retest: completed(asRetestOf(failed, aDraft(world, override)), world),
})) {
  test(`a ${name} prints on one A4 or Letter page`, async ({
    page,
  }, testInfo) => {
    await page.setContent(reportHtml(describeReport(report)));
    for (const format of ['A4', 'Letter']) {
      const pdf = await page.pdf({
        format,
        path: testInfo.outputPath(`${name}-${format}.pdf`),
      });
      expect(
        pdf.toString('latin1').match(/\/Type \/Page\b/g),
        format,
      ).toHaveLength(1);
    }
  });
}
