import assert from 'node:assert/strict';
import {makeChallenge} from '../../domain/index.js';

export const PASSWORD = 'a long enough password';
export const VERIFIER = 'v'.repeat(64);
export const FROM_PHONE = `client=phone&challenge=${makeChallenge(VERIFIER)}`;

export const postForm = (url, fields, headers) =>
  fetch(url, {
    method: 'POST',
    body: new URLSearchParams(fields),
    redirect: 'manual',
    headers,
  });

/** Submits a hosted page as the phone app opened it. */
export const submitPage = (url, page, fields, headers) =>
  postForm(`${url}/${page}?${FROM_PHONE}`, fields, headers);

export async function assertPage(pending, status, text) {
  const response = await pending;
  assert.match(await response.text(), text);
  assert.equal(response.status, status);
}

/** Calls the API as a phone would, and gives the status with the body's fields. */
export async function call(url, {method = 'GET', token, body, headers} = {}) {
  const response = await fetch(url, {
    method,
    body:
      typeof body === 'object' && !ArrayBuffer.isView(body)
        ? JSON.stringify(body)
        : body,
    headers: {
      'x-device-id': 'phone',
      ...(body && {'content-type': 'application/json'}),
      ...(token && {authorization: `Bearer ${token}`}),
      ...headers,
    },
  });
  return {
    code: response.status,
    ...(response.status === 204 ? {} : await response.json()),
  };
}

export const codeIn = response =>
  new URL(response.headers.get('location')).searchParams.get('code');

/** Goes through a hosted page and the code exchange, and gives the session. */
export async function enter(
  url,
  page,
  email = 'tester@example.com',
  password = PASSWORD,
) {
  const response = await submitPage(url, page, {email, password});
  const {token, account} = await call(`${url}/session`, {
    method: 'POST',
    body: {code: codeIn(response), verifier: VERIFIER},
  });
  return {token, account};
}

/** Submits the page of a mailed confirmation link. */
export const confirmAddress = (link, password = PASSWORD) =>
  postForm(link, {password});

/** The server's reason for the end of a session. */
export const readEnding = async (url, {token, account}) =>
  (await call(`${url}/session/ending?accountId=${account.id}`, {token})).reason;
