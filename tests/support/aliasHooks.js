import {readFileSync, statSync} from 'node:fs';

const ROOT = new URL('../../', import.meta.url);
const APP = new URL('src/', ROOT).href;
const {paths} = JSON.parse(
  readFileSync(new URL('jsconfig.json', ROOT)),
).compilerOptions;

const fileAt = ({href}) =>
  statSync(new URL(href), {throwIfNoEntry: false})?.isDirectory()
    ? `${href}/index.js`
    : `${href}.js`;

/** Resolves as Metro does: by alias, and without file extensions. */
export function resolve(specifier, context, next) {
  const [folder, ...rest] = specifier.split('/');
  const [target] = (rest.length > 0 && paths[`${folder}/*`]) || [];
  if (target) {
    return next(fileAt(new URL(target.replace('*', rest.join('/')), ROOT)));
  }
  if (context.parentURL?.startsWith(APP) && folder === '.') {
    return next(fileAt(new URL(specifier, context.parentURL)));
  }
  const bareLodash = context.parentURL?.startsWith(APP) && folder === 'lodash';
  return next(bareLodash ? `${specifier}.js` : specifier);
}
