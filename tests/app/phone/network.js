import {DeviceEventEmitter, Platform} from 'react-native';

const {AbortController, Buffer, fetch, gzipSync} = global.machine;

const ON_THIS_MACHINE = /^http:\/\/(127\.0\.0\.1|localhost):/;

const running = new Map();
let lastId = 0;

const emit = (event, ...values) => DeviceEventEmitter.emit(event, values);

const toBytes = ({string, base64}) =>
  string === undefined
    ? base64 && Buffer.from(base64, 'base64')
    : Buffer.from(string);

const isGzipped = bytes => bytes[0] === 0x1f && bytes[1] === 0x8b;

/** NetworkingModule.kt: only a string keeps its Content-Encoding, and is compressed. */
function prepareOnAndroid({method, headers, data}) {
  const {'content-encoding': encoding, ...others} = headers;
  const body = method === 'GET' ? undefined : toBytes(data);
  if (body && !headers['content-type']) {
    throw new Error('Payload is set but no content-type header specified');
  }
  if (data.string === undefined) {
    return {headers: others, body};
  }
  return {headers, body: encoding === 'gzip' ? gzipSync(body) : body};
}

/** RCTNetworking.mm: the header stays, and any body is compressed unless it is already. */
function prepareOnIos({headers, data}) {
  const body = toBytes(data);
  const compress =
    body && headers['content-encoding'] === 'gzip' && !isGzipped(body);
  return {headers, body: compress ? gzipSync(body) : body};
}

async function exchange(id, request, signal) {
  const {method, url} = request;
  const prepare = Platform.OS === 'android' ? prepareOnAndroid : prepareOnIos;
  const {headers, body} = await prepare(request);
  if (!network.online || !ON_THIS_MACHINE.test(url)) {
    throw new Error('Unable to resolve host');
  }
  network.sent.push({method, url, headers, bytes: body?.length ?? 0});
  const response = await fetch(url, {method, headers, body, signal});
  const text = await response.text();
  emit(
    'didReceiveNetworkResponse',
    id,
    response.status,
    Object.fromEntries(response.headers),
    response.url,
  );
  emit('didReceiveNetworkData', id, text);
}

async function send(id, request) {
  const controller = new AbortController();
  let timedOut = false;
  const timer =
    request.timeout > 0 &&
    setTimeout(() => {
      timedOut = true;
      controller.abort();
    }, request.timeout);
  running.set(id, controller);
  const failure = await exchange(id, request, controller.signal).catch(
    error => error.message,
  );
  clearTimeout(timer);
  running.delete(id);
  emit('didCompleteNetworkResponse', id, failure ?? null, timedOut);
}

const sendOnAndroid = (method, url, id, headers, data, type, parts, timeout) =>
  send(id, {method, url, headers: Object.fromEntries(headers), data, timeout});

function sendOnIos(request, onCreated) {
  lastId += 1;
  onCreated(lastId);
  send(lastId, request);
}

const cutOff = () => running.forEach(controller => controller.abort());

const readState = () => ({
  type: network.online ? 'cellular' : 'none',
  isConnected: network.online,
});

/** The native side of React Native's own XMLHttpRequest, over real HTTP, and of NetInfo. */
export const network = {
  online: false,
  /** The requests that have left the phone, as the server gets them. */
  sent: [],

  native: {
    sendRequest: Platform.OS === 'android' ? sendOnAndroid : sendOnIos,
    abortRequest: id => running.get(id)?.abort(),
  },

  netInfo: {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => readState(),
  },

  /** Losing the signal also ends the requests that are under way. */
  setOnline(online) {
    network.online = online;
    if (!online) {
      cutOff();
    }
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', readState());
  },

  reset() {
    network.setOnline(false);
    network.sent = [];
  },
};
