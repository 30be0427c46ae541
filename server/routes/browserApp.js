import {fileURLToPath} from 'node:url';
import fastifyStatic from '@fastify/static';
import {Refusal} from '../refusal.js';
import {errors} from '../wording.js';

const BUILD = fileURLToPath(new URL('../../dist', import.meta.url));

/** Serves the browser build. Any other page address is a screen of the app. */
export async function browserAppRoutes(app) {
  await app.register(fastifyStatic, {root: BUILD});
  app.setNotFoundHandler((request, reply) => {
    if (request.method === 'GET' && request.headers.accept?.includes('html')) {
      return reply.sendFile('index.html');
    }
    throw new Refusal(404, errors.notFound);
  });
}
