import {gzipSync, strToU8} from 'fflate';

/** The body to send with `Content-Encoding: gzip`, where nothing else compresses it. */
export const gzipBody = text =>
  gzipSync(strToU8(text), {level: 1}).slice().buffer;
