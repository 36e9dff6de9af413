import { ResponseType } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { promptGoogle } from './prompt';

/** Google trades a web client's code only for a secret, so the web asks for the token itself. */
export async function idTokenFor(clientId: string) {
  const { params } = await promptGoogle({
    clientId,
    redirectUri: location.origin,
    responseType: ResponseType.IdToken,
    usePKCE: false,
    extraParams: { nonce: randomUUID() },
  });
  return params.id_token;
}
