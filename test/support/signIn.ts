import { getBody, type HttpClient } from './httpClient.ts';
import type { TestServer } from './testServer.ts';

/** Asks `client`'s server for a code and reads it from the mail that arrives over SMTP. */
export async function requestCode(
  server: TestServer,
  email: string,
  client: HttpClient = server.anonymous,
) {
  const { challengeId } = await getBody(client.post('/auth/codes', { email }));
  const mail = server.getMailsTo({ email: email.trim().toLowerCase() }).at(-1);
  return { challengeId, code: String(mail?.text?.match(/\d{6}/)?.[0]) };
}

export async function signInByEmail(
  server: TestServer,
  email: string,
  client: HttpClient = server.anonymous,
) {
  return getBody(client.post('/auth/session', await requestCode(server, email, client)));
}
