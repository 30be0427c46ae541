import {system} from './system';

/** As much of XMLHttpRequest as axios uses on a phone, over real HTTP. */
export class PhoneRequest {
  onloadend = null;
  #headers = {};

  open(method, url) {
    Object.assign(this, {method, url});
  }

  setRequestHeader(name, value) {
    this.#headers[name] = value;
  }

  getAllResponseHeaders() {
    return '';
  }

  abort() {
    this.onloadend = null;
  }

  async send(data) {
    const {fetch, Buffer} = global.machine;
    try {
      if (!system.online) {
        throw new Error('No signal');
      }
      const body = data ? Buffer.from(data) : undefined;
      const response = await fetch(this.url, {
        method: this.method,
        headers: this.#headers,
        body,
      });
      Object.assign(this, {
        status: response.status,
        responseText: await response.text(),
      });
    } catch (error) {
      this.onerror(error);
      return;
    }
    this.onloadend?.();
  }
}
