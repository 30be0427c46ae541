import {once} from 'node:events';
import {createServer, request as forward} from 'node:http';
import {buffer} from 'node:stream/consumers';

const HASHED_SCRIPT = /(?<!workbox)(-[\w-]{8})\.js/g;

/**
 * Stands in front of a server, on loopback. Once `upgraded`, it serves the app
 * as a new build would: every script has a new name, and the old ones are gone.
 */
export async function startUpgradingProxy(target) {
  const server = createServer((request, response) => {
    const path = request.url.replace('.next.js', '.js');
    if (proxy.upgraded && request.url.match(HASHED_SCRIPT)) {
      response.writeHead(404).end();
      return;
    }
    // Whole and plain answers, so that they can be rewritten.
    const headers = {...request.headers, 'accept-encoding': 'identity'};
    delete headers['if-none-match'];
    delete headers['if-modified-since'];
    const options = {method: request.method, headers};
    const onward = forward(target + path, options, async answer => {
      let body = await buffer(answer);
      if (
        proxy.upgraded &&
        /html|script/.test(answer.headers['content-type'])
      ) {
        body = String(body)
          .replace(HASHED_SCRIPT, '$1.next.js')
          .replaceAll('revision:"', 'revision:"next');
      }
      delete answer.headers['content-length'];
      response.writeHead(answer.statusCode, answer.headers).end(body);
    });
    request.pipe(onward.on('error', () => response.destroy()));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxy = {
    url: `http://127.0.0.1:${server.address().port}`,
    upgraded: false,
    stop: () => server.close().closeAllConnections(),
  };
  return proxy;
}
