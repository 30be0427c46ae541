import fontData from './fontData.js';

/** Drawn in place of a character that the font lacks. */
export const UNDRAWN = '□';

const DRAWABLE = new Set(fontData.characters);

/** Text as it is laid out: accents joined to their letters, and nothing that takes no room. */
export const tidyText = text =>
  text
    .normalize()
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[^\S\n]/g, ' ')
    .replace(/\n\s+\n/g, '\n\n');

const toDrawable = character => (DRAWABLE.has(character) ? character : UNDRAWN);

export const toDrawableText = text => [...text].map(toDrawable).join('');
