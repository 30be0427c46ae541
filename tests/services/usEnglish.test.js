import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {test} from 'node:test';
import {parseSync, traverse} from '@babel/core';
import en from 'localization/en';
import appUS from 'localization/enUS';
import strings from 'localization/strings';
import get from 'lodash/get.js';
import {getWording, setAppLocale} from '../../domain/index.js';
import {enUS} from '../../domain/wording/enUS.js';
import {NOT_US} from '../support/usEnglish.js';

const ROOT = new URL('../../', import.meta.url);
const FILES = ['domain', 'server', 'src/localization'].flatMap(folder =>
  readdirSync(new URL(folder, ROOT), {recursive: true}).map(
    file => new URL(`${folder}/${file}`, ROOT),
  ),
);
const find = pattern => FILES.filter(url => pattern.test(url));

const OTHER_TABLES = find(/wording(\/history)?\.js$/);

/** The literal texts in some code. One that is a single camelCase word is a name. */
function listLiterals(code) {
  const texts = [];
  traverse(parseSync(code, {configFile: false}), {
    StringLiteral: ({node}) => {
      texts.push(node.value);
    },
    TemplateElement: ({node}) => {
      texts.push(node.value.raw);
    },
  });
  return texts.filter(text => !/^[a-z]\w*$/.test(text));
}

const toCode = fn => (/^\w+\(/.test(fn) ? `({${fn}})` : `(${fn})`);

const listTexts = value =>
  typeof value === 'function' ? listLiterals(toCode(value)) : [String(value)];

/** Each `[path, value]` of a table. */
const listLeaves = (table, path = []) =>
  typeof table === 'object' && table
    ? Object.keys(table).flatMap(key => listLeaves(table[key], [...path, key]))
    : [[path.join('.'), table]];

async function readEveryText(locale) {
  const others = await Promise.all(OTHER_TABLES.map(url => import(url)));
  setAppLocale(locale);
  return listLeaves({strings, ...getWording(locale), others}).flatMap(
    ([path, value]) => listTexts(value).map(text => ({path, text})),
  );
}

const usual = await readEveryText('en');
const american = await readEveryText('en-US');

test('no string reaches a US tester in other English: reword it, or add it to enUS.js', () => {
  const isForeign = ({text}) => NOT_US.test(text);
  assert.ok(usual.filter(isForeign).length > 10);
  assert.deepEqual(american.filter(isForeign), []);
});

test('no such wording is kept outside the tables, where enUS.js cannot replace it', () => {
  const inTables = new Set(usual.map(it => it.text));
  const files = find(/(localization\/en|wording)\/\w+\.js$/);
  const outside = [...files, ...OTHER_TABLES]
    .flatMap(url => listLiterals(readFileSync(url, 'utf8')))
    .filter(text => NOT_US.test(text) && !inTables.has(text));
  assert.deepEqual(outside, []);
});

test('the US tables hold only strings that exist, and differ', () => {
  for (const [table, usTable] of [
    [en, appUS],
    [getWording('en'), enUS],
  ]) {
    for (const [path, value] of listLeaves(usTable)) {
      assert.equal(typeof get(table, path), typeof value, path);
      assert.notEqual(String(get(table, path)), String(value), path);
    }
  }
});
