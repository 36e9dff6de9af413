import type { Language } from '@/domain/content';
import type { Credentials } from '@/domain/credentials';
import { i18n } from '@/locales';
import { authService } from '@/services/backend';
import { googleSignIn } from '@/services/settings';
import { remember, watchAccount } from '@/stores/device';
import { useAction } from './useAction';

export type SignInMode = 'signIn' | 'signUp' | 'reset';
type Request = { way: 'google' } | ({ way: SignInMode } & Credentials);

function send(request: Request) {
  if (request.way === 'google') return authService.signInWithGoogle();
  if (request.way === 'reset') return authService.resetPassword(request.email, i18n.language);
  return authService[request.way](request);
}

export const useSignIn = () => ({
  attempt: useAction((request: Request) => send(request).then(watchAccount)),
  google: googleSignIn,
  chooseLanguage: (language: Language) => remember({ language }),
});
