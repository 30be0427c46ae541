const {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} = require('node:fs');
const path = require('node:path');
const babel = require('babel-jest').createTransformer();

/** After this long, the worker that began a file is taken to have been stopped. */
const PATIENCE_MS = 10_000;

const sleep = ms =>
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, ms);

function waitFor(file) {
  const deadline = Date.now() + PATIENCE_MS;
  while (!existsSync(file) && Date.now() < deadline) {
    sleep(2);
  }
  return existsSync(file);
}

/**
 * babel-jest, with one cache for iOS and Android. Jest keeps a cache for each,
 * though Babel is not told the platform, and compiling the app takes over a minute.
 * Workers want the same files at the same time, so the first to make a file's folder compiles it.
 */
module.exports = {
  canInstrument: babel.canInstrument,
  getCacheKey: babel.getCacheKey,
  process(source, file, options) {
    const key = babel.getCacheKey(source, file, {...options, configString: ''});
    const folder = path.join(options.config.cacheDirectory, 'compiled', key);
    const cached = path.join(folder, 'done');
    const isFirst = mkdirSync(folder, {recursive: true});
    if (!isFirst && waitFor(cached)) {
      return JSON.parse(readFileSync(cached, 'utf8'));
    }
    const compiled = babel.process(source, file, options);
    // Another worker must never read half a file.
    const partial = `${cached}.${process.pid}`;
    writeFileSync(partial, JSON.stringify(compiled));
    renameSync(partial, cached);
    return compiled;
  },
};
