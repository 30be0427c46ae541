import axios from 'axios';
import strings from 'localization/strings';
import isPlainObject from 'lodash/isPlainObject';

const TIMEOUT_MS = 30_000;

/** Our server answers in JSON. Anything else is from a Wi-Fi portal or a proxy. */
const isOurs = response =>
  response?.status === 204 || isPlainObject(response?.data);

/** An error with the server's `status`, or with the code 'offline' if it did not answer. */
function makeFailure(response) {
  if (isOurs(response)) {
    const {status, data} = response;
    const message = data.message ?? strings.network.answered(status);
    return Object.assign(new Error(message), {status});
  }
  const message =
    response?.status >= 400
      ? strings.network.answered(response.status)
      : strings.network.unreachable;
  return Object.assign(new Error(message), {code: 'offline'});
}

/**
 * The app's axios client. With a `session` it sends the bearer token, and
 * answers a 401 by refreshing it once; `onRefused` hears if that is refused too.
 * Other options go to axios.
 */
export function createClient({session, onRenewed, onRefused, ...options}) {
  const client = axios.create({timeout: TIMEOUT_MS, ...options});
  let token = session?.token;
  let renewal = null;

  async function renew() {
    try {
      const renewed = await client.post('/session/refresh', {}, {final: true});
      // Stored before it is used: the old token works only until then.
      await onRenewed(renewed);
      token = renewed.token;
    } catch (error) {
      if (error.status === 401) {
        onRefused();
      }
      throw error;
    } finally {
      renewal = null;
    }
  }

  client.interceptors.request.use(config => {
    config.headers.Authorization = token && `Bearer ${token}`;
    return config;
  });

  client.interceptors.response.use(
    response =>
      isOurs(response) ? response.data : Promise.reject(makeFailure(response)),
    async error => {
      const {config, response} = error;
      if (
        !isOurs(response) ||
        response.status !== 401 ||
        !token ||
        config.final
      ) {
        throw makeFailure(response);
      }
      if (config.headers.Authorization === `Bearer ${token}`) {
        renewal ??= renew();
        await renewal;
      }
      return client.request({...config, final: true});
    },
  );
  return client;
}
