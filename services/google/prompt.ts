import { AuthRequest, Prompt, type AuthRequestConfig } from 'expo-auth-session';
import { Failure } from '@/domain/failure';

export const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** Opens Google's page in the browser, and returns what it sends back. */
export async function promptGoogle(config: AuthRequestConfig) {
  const request = new AuthRequest({
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    ...config,
  });
  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  if (result.type === 'success') return { params: result.params, request };
  const failed = result.type === 'error' && result.params.error !== 'access_denied';
  throw new Failure(failed ? 'social-failed' : 'social-cancelled');
}
