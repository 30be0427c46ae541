import BookingPill from 'containers/Pills/BookingPill';
import {formatSite, getSiteContact, labels} from 'domain/index';
import strings from 'localization/strings';
import {SiteDue} from './SiteRow';

export const makeColumns = () => [
  {
    title: strings.columns.customer,
    sortBy: 'customer',
    flex: 2.4,
    cell: row => row.customer.name,
  },
  {
    title: strings.columns.site,
    sortBy: 'site',
    flex: 2.2,
    cell: row => formatSite(row.site),
  },
  {title: labels.city, sortBy: 'suburb', flex: 1.6, cell: row => row.site.city},
  {
    title: strings.columns.contact,
    flex: 1.6,
    cell({site, customer}) {
      const {name, phone} = getSiteContact(site, customer);
      return phone || name;
    },
  },
  {
    title: strings.columns.devices,
    sortBy: 'devices',
    flex: 1.3,
    cell: row => strings.count(row.count),
  },
  {
    title: strings.columns.due,
    sortBy: 'due',
    flex: 3.6,
    cell: row => <SiteDue row={row} />,
  },
  {
    title: strings.columns.visit,
    sortBy: 'visit',
    flex: 2.6,
    cell: row => <BookingPill {...row} />,
  },
];
