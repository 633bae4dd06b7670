import { hash, randomUUID } from 'node:crypto';

/** Returns the body of POST /auth/apple. `claims` override those of the identity token. */
export async function createAppleRequest(testServer, claims = {}) {
  const nonce = randomUUID();
  const credential = await testServer.apple.issueCredential({
    nonce: hash('sha256', nonce),
    ...claims,
  });
  return { ...credential, nonce, fullName: 'Nadia Mernissi' };
}
