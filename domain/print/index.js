// The PDF is not here: `./pdf/index.js` is large, and is loaded when needed.
export * from './comparison.js';
export * from './description.js';
export * from './html.js';
export * from './names.js';
export {formatReading} from './readings.js';
export {describeDevice} from './sections.js';
export * from './signature.js';
export * from './summary.js';
export * from './text.js';
