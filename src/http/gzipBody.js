/* eslint-env browser */

/** The body to send with `Content-Encoding: gzip`, where nothing else compresses it. */
export const gzipBody = text =>
  new Response(
    new Response(text).body.pipeThrough(new CompressionStream('gzip')),
  ).arrayBuffer();
