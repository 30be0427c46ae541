import {grouped} from './numbers';

export default {
  list: {
    choose: 'Choose several',
    stopChoosing: 'Stop choosing',
    chosen: count => `${grouped(count)} chosen`,
    showMore: 'Show more',
    chooseAll: 'Choose all',
    chooseNone: 'Choose none',
  },
  columns: {
    customer: 'Customer',
    contact: 'Contact',
    site: 'Site',
    sites: 'Sites',
    device: 'Device',
    devices: 'Devices',
    location: 'Location',
    due: 'Due',
    visit: 'Visit',
    tested: 'Tested',
    result: 'Result',
    deadline: 'Deadline',
  },
};
