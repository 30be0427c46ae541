import {getSiteContact} from '../../due/contact.js';
import {getDeadline} from '../../due/notices.js';
import {formatSite} from '../../naming.js';
import {headings, words} from '../wording.js';
import {defineExport, flag, plain, text} from './csv.js';

const getContact = ({site, customer}) => getSiteContact(site, customer);

/** Takes devices with their due status, `site`, `customer`, last `contact` and `bookedFor`. */
export const dueListExport = defineExport(
  () => [
    text(headings.customer, row => row.customer.name),
    ...['label', 'address', 'city', 'region', 'postcode'].map(name =>
      text(headings[name], row => row.site[name]),
    ),
    text(headings.contactName, row => getContact(row).name),
    text(headings.phone, row => getContact(row).phone),
    text(headings.email, row => getContact(row).email),
    text(headings.billingAddress, row => row.customer.address),
    ...['type', 'serial', 'locationDesc'].map(name =>
      text(headings[name], row => row[name]),
    ),
    plain(headings.nextDue, row => row.nextDue),
    plain(headings.retestBy, row => row.retestBy),
    plain(words.exported.toldOn, row => row.contact?.contactedOn),
    plain(words.exported.toldBy, row => row.contact?.way),
    plain(words.exported.bookedFor, row => row.bookedFor),
    flag(headings.noNotices, row => row.customer.noNotices),
  ],
  row => [
    getDeadline(row),
    row.customer.name,
    formatSite(row.site),
    row.serial,
  ],
);
