import {yieldToUi} from 'domain/index';

/** Loads the PDF code, which is too slow to load at every start. */
export async function loadPdf() {
  // Loading holds the screen, so that first shows the tap.
  await yieldToUi();
  // The font's tables are read with a TextDecoder, which Hermes may lack.
  global.TextDecoder ??= require('@exodus/bytes/encoding-lite.js').TextDecoder;
  return require('domain/print/pdf/index');
}
