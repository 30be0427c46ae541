import {fromBase64} from '@exodus/bytes/base64.js';
import {create, registerFormat} from 'fontkit/core';
import {TTFFont} from 'fontkit/formats/TTFFont';
import mapValues from 'lodash/mapValues.js';
import memoize from 'lodash/memoize.js';
import fontData from './fontData.js';

registerFormat(TTFFont);

/** By weight. They are opened once, so that each PDF finds the glyphs that the last one read. */
export const FONTS = mapValues(fontData, data => create(fromBase64(data)));

/** Drawn in place of a character that the font lacks. */
export const UNDRAWN = '□';

/** By weight, a function that gives a drawable character's width at a size of 1. */
const WIDTHS = mapValues(FONTS, font =>
  memoize(
    character =>
      font.glyphForCodePoint(character.codePointAt(0)).advanceWidth /
      font.unitsPerEm,
  ),
);

const PLAIN = /^[ -~]*$/;

const toDrawable = character =>
  FONTS.regular.hasGlyphForCodePoint(character.codePointAt(0))
    ? character
    : UNDRAWN;

export const toDrawableText = text =>
  PLAIN.test(text) ? text : [...text].map(toDrawable).join('');

/** A line's width in points. The font has no kerning, so that is its characters'. */
export function measureText(text, {font, size}) {
  let width = 0;
  for (const character of toDrawableText(text)) {
    width += WIDTHS[font](character);
  }
  return width * size;
}
