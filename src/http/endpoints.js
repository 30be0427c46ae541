import {RECORD_FORMAT} from 'domain/index';
import {accountEndpoints} from './accountEndpoints';
import {gzipBody} from './gzipBody';

// Below this many characters, compressing saves less than a packet or two.
const WORTH_COMPRESSING = 4000;

/** JSON that is text already, as the body and options of a request. */
export async function jsonBody(json) {
  const compressed = json.length >= WORTH_COMPRESSING;
  return {
    data: compressed ? await gzipBody(json) : json,
    headers: {
      'Content-Type': 'application/json',
      ...(compressed && {'Content-Encoding': 'gzip'}),
    },
    // Otherwise axios parses the text, only to check that it is JSON.
    transformRequest: [],
  };
}

const timeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Every call that the app makes. Each resolves with the answer's body. */
export function endpoints(client, installationId) {
  const sync = (
    {cursor, checkpoint, epoch},
    {headers, path = '', query = '', ...request},
  ) =>
    client.request({
      url: `/sync${path}?since=${cursor}&checkpoint=${checkpoint}&epoch=${epoch ?? ''}${query}`,
      headers: {
        ...headers,
        'X-Device-Id': installationId,
        'X-Time-Zone': timeZone(),
        'X-Record-Format': RECORD_FORMAT,
      },
      ...request,
    });
  return {
    ...accountEndpoints(client),
    pull: (state, types) =>
      sync(state, {method: 'GET', query: `&types=${types}`}),
    readSnapshot: ({snapshot: {types, place}, ...state}) =>
      sync(state, {
        method: 'GET',
        path: '/snapshot',
        query: `&types=${types}${place ? `&place=${place}` : ''}`,
      }),
    push: (state, body) => sync(state, {method: 'POST', ...body}),
    emailReport: (reportId, request) =>
      client.post(`/reports/${reportId}/email`, request),
    sendNotices: notices => client.post('/notices', {notices}),
  };
}
