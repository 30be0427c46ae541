import groupBy from 'lodash/groupBy.js';
import min from 'lodash/min.js';
import {
  formatAddress,
  formatDevice,
  formatSite,
  formatSiteInFull,
  joinParts,
  splitAddress,
} from '../naming.js';
import {getAppLocale} from '../locale.js';
import {PLACEHOLDER} from '../schemas/notice.js';
import {getWording} from '../wording/index.js';
import {getSiteContact} from './contact.js';

/** The date that a customer is told of: the due date or an earlier retest deadline. */
export const getDeadline = ({nextDue, retestBy}) =>
  min([nextDue, retestBy]) ?? null;

/** Whether a contact is an emailed notice of that date, which has or may have arrived. */
export const isNoticeOf = (contact, dueOn) =>
  contact.dueOn === dueOn && ['sent', 'unknown'].includes(contact.delivery);

/** The lines for an envelope: the billing address, or else the site's if that is whole. */
export function listPostalLines({customer, site}) {
  if (customer.address.includes('\n')) {
    return customer.address.split(/\s*\n\s*/);
  }
  const place = customer.address ? splitAddress(customer.address) : site;
  const lines = [place.address, formatAddress({...place, address: ''})];
  return customer.address || lines.every(Boolean) ? lines.filter(Boolean) : [];
}

/** Why a device needs a visit, and by when. */
function getNeed(device, today, {noticeWords, formatDay}) {
  const dueOn = getDeadline(device);
  if (!dueOn) {
    return {need: 'undated', date: noticeWords.noDate};
  }
  return device.retestBy
    ? {need: 'retest', date: formatDay(device.retestBy)}
    : {need: dueOn < today ? 'overdue' : 'coming', date: formatDay(dueOn)};
}

/**
 * A due notice's `subject` and `body`, for a `way`: 'text', 'email' or 'letter'. `devices` are
 * those that it names out of `count`, soonest first, each with its due status, `site`
 * and `customer`. `booking` is a visit that is booked already.
 */
export function writeNotice(
  {way, tester, devices, count = devices.length, booking, today},
  wording = getWording(getAppLocale()),
) {
  const {noticeWords: words, formatDay, formatTime} = wording;
  const bySite = Object.values(groupBy(devices, 'site.id'));
  const [{site, customer}] = devices;
  const {name, emailName} = getSiteContact(site, customer);
  const readers = {text: name, email: emailName, letter: customer.contactName};
  const place =
    bySite.length > 1
      ? words.sites(bySite.length)
      : site.address || formatSite(site);
  const first = getNeed(devices[0], today, wording);
  const values = {
    '{name}': readers[way] || customer.name,
    '{due}': words.due({count, place, ...first}),
    '{site}': place,
    '{date}': first.date,
  };
  const fill = text => text.replace(PLACEHOLDER, it => values[it] ?? it);
  const describe = device => {
    const {need, date} = getNeed(device, today, wording);
    return `- ${joinParts([formatDevice(device), device.locationDesc, words.deadline(need, date)])}`;
  };
  const opening = fill(tester.noticeOpening || words.opening);
  const closing = booking
    ? words.booked(
        formatDay(booking.bookedFor),
        booking.time && formatTime(booking.time),
      )
    : fill(tester.noticeClosing || words.closing);
  const sender = [tester.name, tester.company, tester.companyPhone];
  const paragraphs = [
    opening,
    ...bySite.map(atSite =>
      [formatSiteInFull(atSite[0].site), ...atSite.map(describe)].join('\n'),
    ),
    count > devices.length && words.more(count - devices.length),
    closing,
    joinParts(sender, '\n'),
  ];
  const optOut = way === 'letter' ? words.optOut : words.optOutByReply;
  const short = joinParts([opening, closing, joinParts(sender)], ' ');
  return {
    subject: words.subject(place),
    body: joinParts(
      [...(way === 'text' ? [short] : paragraphs), optOut],
      '\n\n',
    ),
  };
}
