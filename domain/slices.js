import chunk from 'lodash/chunk.js';

const SLICE = 500;

/** Lets the screen draw and answer a tap. */
export const yieldToUi = () => new Promise(resolve => setTimeout(resolve));

/**
 * Works through a long list a slice at a time, with a pause every 25 ms.
 * `onProgress` gets the share that is done, from 0 to 1.
 */
export async function inSlices(items, work, onProgress, size = SLICE) {
  let since = Date.now();
  let done = 0;
  for (const slice of chunk(items, size)) {
    await work(slice);
    done += slice.length;
    if (done < items.length && Date.now() - since > 25) {
      onProgress?.(done / items.length);
      await yieldToUi();
      since = Date.now();
    }
  }
}
