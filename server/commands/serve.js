import {buildApp} from '../app.js';
import {openDatabase} from '../database/open.js';
import {startJobs} from '../jobs.js';
import {readSettings} from '../settings.js';
import {PRODUCT} from '../wording.js';

export async function run() {
  const settings = readSettings();
  const db = await openDatabase(settings);
  const app = await buildApp({settings, db});

  const stopJobs = startJobs(app.context, app.log);

  async function stop() {
    await Promise.all([app.close(), stopJobs()]);
    await db.destroy();
  }

  try {
    await app.listen({host: settings.host, port: settings.port});
  } catch (error) {
    await stop();
    throw error.code === 'EADDRINUSE'
      ? new Error(`Port ${settings.port} is in use. Set PORT to another one.`)
      : error;
  }
  process.once('SIGINT', stop).once('SIGTERM', stop);
  return `${PRODUCT} is running at ${app.context.publicUrl()}`;
}
