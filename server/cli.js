#!/usr/bin/env node
import {parseArgs} from 'node:util';

const COMMANDS = {
  serve: {
    about: 'Serve the API and the browser app (the default)',
    load: () => import('./commands/serve.js'),
  },
  'check-import': {
    operand: 'FILE',
    about: 'Print what importing a CSV or XLSX file would do',
    options: {
      'date-order': {type: 'string'},
      'size-unit': {type: 'string'},
      'short-dates': {type: 'string'},
      'type-word': {type: 'string', multiple: true},
      'result-word': {type: 'string', multiple: true},
      sheet: {type: 'string'},
      column: {type: 'string', multiple: true},
      'to-notes': {type: 'string', multiple: true},
    },
    load: () => import('./commands/checkImport.js'),
  },
  reminders: {
    about: 'Mail the reminders that are due (serve does this by itself)',
    load: () => import('./commands/reminders.js'),
  },
  backup: {
    operand: 'FILE',
    about: 'Copy the SQLite database to a new file',
    load: () => import('./commands/backup.js'),
  },
  restore: {
    operand: 'FILE',
    about: 'Put a backup in place of the SQLite database',
    load: () => import('./commands/restore.js'),
  },
  'mark-restored': {
    about: 'After a restore by other means: end sessions, tell phones',
    load: () => import('./commands/markRestored.js'),
  },
  'reset-password': {
    operand: 'EMAIL',
    about: 'Print a link with which a tester sets a new password',
    options: {from: {type: 'string'}},
    load: () => import('./commands/resetPassword.js'),
  },
};

const getUsage = name => `${name} ${COMMANDS[name].operand ?? ''}`.trim();

const HELP = [
  'Usage: backflow-recorder COMMAND',
  '',
  ...Object.entries(COMMANDS).map(
    ([name, {about}]) => `  ${getUsage(name).padEnd(22)}${about}`,
  ),
].join('\n');

async function main([name = 'serve', ...args]) {
  if (['help', '--help', '-h'].includes(name)) {
    return HELP;
  }
  if (!Object.hasOwn(COMMANDS, name)) {
    throw new Error(`There is no command "${name}".\n\n${HELP}`);
  }
  const {operand, options, load} = COMMANDS[name];
  const parsed = parseArgs({args, options, allowPositionals: true});
  if (parsed.positionals.length !== (operand ? 1 : 0)) {
    throw new Error(`Usage: backflow-recorder ${getUsage(name)}`);
  }
  const {run} = await load();
  return run(...parsed.positionals, parsed.values);
}

try {
  process.stdout.write(`${await main(process.argv.slice(2))}\n`);
} catch (error) {
  process.stderr.write(`${error.message || error.code}\n`);
  process.exitCode = 1;
}
