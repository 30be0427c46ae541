import {DuePill} from 'common/Pill/Pill';
import DevicePills from 'containers/Pills/DevicePills';
import {formatDevice, formatSite, labels} from 'domain/index';
import strings from 'localization/strings';

const words = strings.columns;

export const CUSTOMER_COLUMNS = [
  {title: words.customer, sortBy: 'name', flex: 3, cell: it => it.name},
  {title: words.site, flex: 2.6, cell: ({site}) => site && formatSite(site)},
  {title: words.contact, flex: 1.8, cell: it => it.contactName},
  {title: labels.phone, flex: 1.6, cell: it => it.phone},
  {
    title: words.sites,
    sortBy: 'sites',
    cell: it => strings.count(it.siteCount),
  },
  {
    title: words.devices,
    sortBy: 'devices',
    flex: 1.1,
    cell: it => strings.count(it.deviceCount),
  },
  {
    title: words.due,
    sortBy: 'due',
    flex: 3.3,
    cell: ({nextDue}) => nextDue && <DuePill bare dueOn={nextDue} />,
  },
];

export const DEVICE_COLUMNS = [
  {title: words.device, sortBy: 'serial', flex: 2.1, cell: formatDevice},
  {
    title: words.location,
    sortBy: 'location',
    flex: 1.7,
    cell: it => it.locationDesc,
  },
  {
    title: words.customer,
    sortBy: 'customer',
    flex: 2.2,
    cell: it => it.customer.name,
  },
  {
    title: words.site,
    sortBy: 'site',
    flex: 2.2,
    cell: it => formatSite(it.site),
  },
  {
    title: words.due,
    sortBy: 'due',
    flex: 3.6,
    cell: it => <DevicePills device={it} />,
  },
];
