import {planHandOver} from 'services/records/due/bookingEdits';
import {edit} from 'services/storage/edits';
import {readRecord, readRecords} from 'services/storage/reads';

/** A site's own contact is most likely on the old owner's staff. */
const NO_CONTACT = {contactName: '', contactPhone: '', contactEmail: null};

/** The devices at a site that have an account number of their own. */
export async function readNumberedDevices(db, siteId) {
  const devices = await readRecords(db, 'device', 'AND siteId = ?', [siteId]);
  return devices.filter(device => device.accountNo);
}

/** Account numbers are the old owner's, unless the tester says to `keepAccountNo`. */
async function planSiteMove(db, siteId, customerId, options = {}) {
  const {keepContact, keepAccountNo, accountNo = ''} = options;
  const site = {
    ...(await readRecord(db, 'site', siteId)),
    ...(!keepContact && NO_CONTACT),
    ...(!keepAccountNo && {accountNo}),
    customerId,
    former: null,
  };
  const devices = keepAccountNo ? [] : await readNumberedDevices(db, siteId);
  return [
    {type: 'site', record: site},
    ...devices.map(it => ({type: 'device', record: {...it, accountNo: ''}})),
  ];
}

export const moveSite = (db, siteId, customerId, options) =>
  edit(db, () => planSiteMove(db, siteId, customerId, options));

/** Saves a customer and gives them the site, in one write. */
export const moveSiteToNew = (db, siteId, customer, options) =>
  edit(db, async () => [
    {type: 'customer', record: customer},
    ...(await planSiteMove(db, siteId, customer.id, options)),
  ]);

export const moveDevice = (db, deviceId, siteId, options = {}) =>
  edit(db, async () => {
    const {keepAccountNo, accountNo = ''} = options;
    const record = {
      ...(await readRecord(db, 'device', deviceId)),
      ...(!keepAccountNo && {accountNo}),
      siteId,
    };
    return [
      {type: 'device', record},
      ...(await planHandOver(db, deviceId, record)),
    ];
  });
