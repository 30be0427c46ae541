const {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} = require('node:fs');
const path = require('node:path');
const babel = require('babel-jest').createTransformer();

/**
 * babel-jest, with one cache for iOS and Android. Jest keeps a cache for each,
 * though Babel is not told the platform, and compiling the app takes over a minute.
 */
module.exports = {
  canInstrument: babel.canInstrument,
  getCacheKey: babel.getCacheKey,
  process(source, file, options) {
    const folder = path.join(options.config.cacheDirectory, 'both-platforms');
    const key = babel.getCacheKey(source, file, {...options, configString: ''});
    const cached = path.join(folder, key);
    if (existsSync(cached)) {
      return JSON.parse(readFileSync(cached, 'utf8'));
    }
    const compiled = babel.process(source, file, options);
    // Another worker must never read half a file.
    const partial = `${cached}.${process.pid}`;
    mkdirSync(folder, {recursive: true});
    writeFileSync(partial, JSON.stringify(compiled));
    renameSync(partial, cached);
    return compiled;
  },
};
