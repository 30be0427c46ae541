import {buildApp} from './app.js';
import {openDatabase} from './database/open.js';
import {startJobs} from './jobs.js';

/** Opens the database, starts the jobs and listens. */
export async function startApp(settings) {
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
  return {app, url: app.context.publicUrl(), stop};
}
