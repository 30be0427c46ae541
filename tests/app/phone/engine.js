// Makes the sandbox's globals those of React Native on Hermes.

// Node has these and Hermes has not.
for (const name of [
  'Buffer',
  'DOMParser',
  'MessageChannel',
  'SharedArrayBuffer',
  'TextDecoder',
  'WebAssembly',
  'Worker',
  'structuredClone',
]) {
  Object.defineProperty(global, name, {value: undefined, writable: true});
}
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  delete Intl[name];
}
delete Array.prototype.toSorted;

// XMLHttpRequest, and the narrower URL and AbortController that come with it.
// eslint-disable-next-line @react-native/no-deep-imports
require('react-native/Libraries/Core/setUpXHR');

// `crypto` has getRandomValues alone, which calls its native side where it finds this hook.
global.nativeCallSyncHook = () => {};
Object.defineProperty(global, 'crypto', {value: undefined, writable: true});
require('react-native-get-random-values');
