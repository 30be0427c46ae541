// The VM that npm has is Hermes 0.12. These are what the app's Hermes, or React
// Native around it, has gained since. Add nothing here that a phone lacks.

const define = (object, name, value) =>
  Object.defineProperty(object, name, {value, writable: true});

function at(index) {
  return this[index < 0 ? this.length + index : index];
}

define(Array.prototype, 'at', at);
define(String.prototype, 'at', at);

global.queueMicrotask = task => Promise.resolve().then(task);

global.TextEncoder = class TextEncoder {
  encode(text) {
    const bytes = unescape(encodeURIComponent(text));
    return Uint8Array.from(bytes, byte => byte.charCodeAt(0));
  }
};

const BASE64 =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

const toBits = digit => BASE64.indexOf(digit).toString(2).padStart(6, '0');

global.atob = text =>
  text
    .replace(/[=]/g, '')
    .replace(/./g, toBits)
    .replace(/.{1,8}/g, bits =>
      bits.length === 8 ? String.fromCharCode(parseInt(bits, 2)) : '',
    );
