/**
 * React Native compresses a string that is sent with `Content-Encoding: gzip`.
 * On Android it removes that header from any other kind of body.
 */
export const gzipBody = text => text;
