import path from 'node:path';
import pickBy from 'lodash/pickBy.js';
import * as z from 'zod';
import {ALLOWANCES} from './limits.js';

const optionalUrl = (protocol, example) =>
  z.url({protocol, error: `must be an address such as ${example}`}).optional();

const environment = z
  .object({
    PORT: z.coerce
      .number('must be a port number')
      .int()
      .min(0)
      .max(65535)
      .default(4680),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: optionalUrl(/^https?$/, 'https://backflow.example.com'),
    DATA_DIR: z
      .string()
      .default('backflow-data')
      .transform(folder => path.resolve(folder))
      .refine(
        folder => !folder.split(path.sep).includes('node_modules'),
        'must be outside node_modules, which an install wipes',
      ),
    DATABASE_URL: z.string().optional(),
    SMTP_URL: optionalUrl(/^smtps?$/, 'smtps://user:password@mail.example.com'),
    MAIL_FROM: z.string().optional(),
    MAIL_PER_DAY: z.coerce
      .number('must be a number of recipients')
      .int()
      .positive()
      .default(ALLOWANCES.serverMail.max),
    SIGN_UP: z
      .string()
      .toLowerCase()
      .default('open')
      .transform(list => list.split(/[\s,]+/).filter(Boolean))
      .refine(
        list =>
          ['open', 'closed'].includes(list.join()) ||
          list.every(entry => /^[^@]*@[^@]+$/.test(entry)),
        'must be open, closed, or a list such as pat@example.com,@firm.example',
      ),
    CONTACT: z.string().optional(),
    TRUST_PROXY: z.string().optional(),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('warn'),
  })
  .refine(env => !env.SMTP_URL || env.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is needed when SMTP_URL is set',
  });

/** Reads the server's settings. An empty variable counts as unset. */
export function readSettings(variables = process.env) {
  const {data: env, error} = environment.safeParse(pickBy(variables));
  if (error) {
    throw new Error(
      error.issues.map(issue => `${issue.path}: ${issue.message}`).join('\n'),
    );
  }
  return {
    port: env.PORT,
    host: env.HOST,
    publicUrl: env.PUBLIC_URL && new URL(env.PUBLIC_URL).origin,
    dataDir: env.DATA_DIR,
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    mailPerDay: env.MAIL_PER_DAY,
    signUpClosed: env.SIGN_UP[0] === 'closed',
    // Addresses and @domains, or null for any.
    allowedAddresses: ['open', 'closed'].includes(env.SIGN_UP[0])
      ? null
      : env.SIGN_UP,
    contact: env.CONTACT ?? env.MAIL_FROM,
    trustProxy: env.TRUST_PROXY ?? false,
    logLevel: env.LOG_LEVEL,
  };
}

/** The start of every link we hand out. Never taken from a request's Host. */
export const getPublicUrl = (settings, port = settings.port) =>
  settings.publicUrl ?? `http://localhost:${port}`;
