import {constants, createGunzip} from 'node:zlib';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import {PHONE_SCHEME} from '../domain/index.js';
import manifest from '../package.json' with {type: 'json'};
import {BODY_BYTES} from './limits.js';
import {createMailer} from './mail/mailer.js';
import {apiRoutes} from './routes/api.js';
import {browserAppRoutes} from './routes/browserApp.js';
import {toErrorResponse} from './routes/errors.js';
import {addHealthRoute} from './routes/health.js';
import {pageRoutes} from './routes/pages.js';
import {sessionRoutes} from './routes/session.js';
import {getPublicUrl} from './settings.js';
import {PRODUCT} from './wording.js';

const CONTENT_POLICY = {
  // SQLite runs as WebAssembly in the browser app.
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // Browsers also apply this to the redirect that ends a sign-in.
  formAction: ["'self'", PHONE_SCHEME],
  upgradeInsecureRequests: null,
};

// Each chunk is a trip to another thread and back.
const ZLIB_CHUNK = 256 * 1024;

// A query may hold a single-use code, so only the path is logged.
const serializeRequest = ({method, url, ip}) => ({
  method,
  path: url.split('?')[0],
  ip,
});

async function addPlugins(app) {
  await app.register(helmet, {
    contentSecurityPolicy: {directives: CONTENT_POLICY},
  });
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    brotliOptions: {
      params: {[constants.BROTLI_PARAM_QUALITY]: 5},
      chunkSize: ZLIB_CHUNK,
    },
    zlibOptions: {chunkSize: ZLIB_CHUNK},
    // The plugin does not apply its options to requests.
    zlib: {createGunzip: () => createGunzip({chunkSize: ZLIB_CHUNK})},
  });
  await app.register(rateLimit, {global: false});
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: {title: PRODUCT, version: manifest.version},
      components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
    },
  });
}

/** Work that outlives its request. Closing the server waits for it. */
function trackBackgroundWork(app) {
  const running = new Set();
  app.addHook('onClose', () => Promise.all(running));
  return work => {
    const settled = work
      .catch(error => app.log.error(error))
      .finally(() => running.delete(settled));
    running.add(settled);
  };
}

export async function buildApp({
  settings,
  db,
  mailer = createMailer(settings),
}) {
  const app = Fastify({
    bodyLimit: BODY_BYTES,
    requestTimeout: 120_000,
    trustProxy: settings.trustProxy,
    logger: {level: settings.logLevel, serializers: {req: serializeRequest}},
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.decorateRequest('account', null);
  app.setErrorHandler((error, request, reply) => {
    const {status, message} = toErrorResponse(error, request);
    return reply.code(status).send({message});
  });
  await addPlugins(app);

  const context = {
    db,
    mailer,
    settings,
    log: app.log,
    inBackground: trackBackgroundWork(app),
    publicUrl: () => getPublicUrl(settings, app.server.address()?.port),
  };
  app.decorate('context', context);

  addHealthRoute(app, context);
  app.get('/openapi.json', {schema: {hide: true}}, () => app.swagger());
  await app.register(async dynamic => {
    dynamic.addHook('onRequest', async (request, reply) => {
      reply.header('cache-control', 'no-store');
    });
    for (const routes of [pageRoutes, sessionRoutes, apiRoutes]) {
      await dynamic.register(routes, context);
    }
  });
  await app.register(browserAppRoutes);
  return app;
}
