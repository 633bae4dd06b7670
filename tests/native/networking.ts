// A stand-in for the native half of React Native's networking, over node:http.
import { EventEmitter } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const BOUNDARY = 'native-multipart-boundary';

const emitter = new EventEmitter().setMaxListeners(0);
const requests = [];

/** Encodes the parts of React Native's FormData. A part with a `uri` is read from that file. */
function encodeMultipart(formData) {
  const chunks = formData
    .getParts()
    .flatMap(({ headers, string, uri }) => [
      `--${BOUNDARY}\r\n`,
      ...Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`),
      '\r\n',
      string ?? readFileSync(fileURLToPath(uri)),
      '\r\n',
    ]);
  return Buffer.concat([...chunks, `--${BOUNDARY}--\r\n`].map((chunk) => Buffer.from(chunk)));
}

export const nativeNetworking = {
  addListener(name, listener) {
    emitter.on(name, listener);
    return { remove: () => emitter.off(name, listener) };
  },

  sendRequest(
    method,
    _trackingName,
    url,
    headers,
    data,
    responseType,
    _incremental,
    _timeout,
    onId,
  ) {
    const id = requests.length + 1;
    const isMultipart = Boolean(data?.getParts);
    // As on Android, a Content-Type that the caller has set takes precedence.
    const defaults = isMultipart && { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` };
    const complete = (error?) => emitter.emit('didCompleteNetworkResponse', [id, error?.message]);

    async function handleResponse(response) {
      emitter.emit('didReceiveNetworkResponse', [id, response.statusCode, response.headers, url]);
      const body = await buffer(response);
      const encoding = responseType === 'base64' ? 'base64' : 'utf8';
      emitter.emit('didReceiveNetworkData', [id, body.toString(encoding)]);
    }

    onId(id);
    requests.push(
      request(url, { method, headers: { ...defaults, ...headers } })
        .on('response', (response) => handleResponse(response).then(complete, complete))
        .on('error', complete)
        .end(isMultipart ? encodeMultipart(data) : data),
    );
  },

  abortRequest: (id) => requests[id - 1].destroy(),
};
