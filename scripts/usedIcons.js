import {readdirSync, readFileSync} from 'node:fs';

const GLYPH_MAP =
  'node_modules/@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

/**
 * The icon font's map of names to code points, cut to the words that occur in the
 * app's source. So an icon's name has to be written out whole, in any position.
 */
export function readUsedIcons(root) {
  const read = file => readFileSync(`${root}/${file}`, 'utf8');
  const words = new Set(
    readdirSync(`${root}/src`, {recursive: true})
      .filter(file => file.endsWith('.js'))
      .flatMap(file => read(`src/${file}`).match(/[\w-]+/g)),
  );
  return Object.fromEntries(
    Object.entries(JSON.parse(read(GLYPH_MAP))).filter(([name]) =>
      words.has(name),
    ),
  );
}
