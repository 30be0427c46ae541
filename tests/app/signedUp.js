import {startServer} from '../support/serverProcess';
import {system} from './phone/system';
import {launch, sees, tap, type} from './tester';

/** Gives each test of a file a real server with mail, and the phone a signal. */
export function withServer() {
  let server;
  let smtp;

  beforeEach(async () => {
    smtp = await global.machine.startSmtp();
    server = await startServer(smtp.settings);
    system.config.API_URL = server.url.replace('localhost', '127.0.0.1');
    system.setOnline(true);
  });

  afterEach(() => Promise.all([server.remove(), smtp.stop()]));

  function onServer(sql) {
    const database = new global.machine.Database(
      `${server.env.DATA_DIR}/server.sqlite`,
    );
    const statement = database.prepare(sql);
    const rows = statement.reader ? statement.all() : statement.run();
    database.close();
    return rows;
  }

  return {getServer: () => ({...server, smtp}), onServer};
}

export const stored = () => system.secrets.get('com.backflowrecorder.session');

export async function signUp() {
  launch();
  await tap('Create account');
  await sees('Synced');
}

/** From Home, and back there. */
export async function addCustomer(name, notes = '') {
  await tap('Customers');
  await tap('Add customer');
  await type('Customer name', name);
  await type('Notes', notes);
  await type('Billing address', notes);
  await tap('Save');
  await sees('No sites yet');
  await tap('Back');
  await tap('Back');
}

export async function signOut() {
  await tap('Settings');
  await tap('Sign out');
  await sees('Sign out?');
  await tap('Sign out');
  await sees('Sign in with email');
}
