import { exchangeCodeAsync } from 'expo-auth-session';
import { APP } from '@/constants/app';
import { GOOGLE_ENDPOINTS, promptGoogle } from './prompt';

/** A phone holds no client secret, so it trades a code under PKCE. */
export async function idTokenFor(clientId: string) {
  const redirectUri = `${APP.id}:/oauthredirect`;
  const { params, request } = await promptGoogle({ clientId, redirectUri });
  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const exchange = { clientId, redirectUri, code: params.code ?? '', extraParams };
  return (await exchangeCodeAsync(exchange, GOOGLE_ENDPOINTS)).idToken;
}
