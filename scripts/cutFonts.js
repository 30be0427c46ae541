import range from 'lodash/range.js';
import subsetFont from 'subset-font';
import {readUsedIcons} from './usedIcons.js';

// Nine tenths of Poppins is Devanagari, for which a browser has a font of its own.
const TEXT_CHARACTERS = [...range(0x20, 0x900), ...range(0x1e00, 0x2600)];

/** A Vite plugin that leaves out of the browser app the icons and letters that it does not draw. */
export function cutFonts(root) {
  const icons = readUsedIcons(root);
  return {
    name: 'cut-fonts',
    enforce: 'pre',
    load: {
      filter: {id: /glyphmaps\/MaterialDesignIcons\.json$/},
      handler: () => JSON.stringify(icons),
    },
    async generateBundle(options, bundle) {
      for (const [name, file] of Object.entries(bundle)) {
        if (name.endsWith('.ttf')) {
          const kept = name.includes('Icons')
            ? Object.values(icons)
            : TEXT_CHARACTERS;
          file.source = await subsetFont(
            Buffer.from(file.source),
            String.fromCodePoint(...kept),
          );
        }
      }
    },
  };
}
