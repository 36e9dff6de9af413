import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { SignInPage, SocialSignIn } from '@/components/account/SignInPage';
import {
  Banner,
  Button,
  Column,
  ErrorBanner,
  FormField,
  IconButton,
  Row,
  Text,
} from '@/components/ui';
import { isEmail, MIN_PASSWORD_LENGTH, type Credentials } from '@/domain/credentials';
import { useSignIn, type SignInMode } from '@/hooks/useSignIn';
import { useText } from '@/locales/useText';

export function SignInScreen() {
  const { t } = useText();
  const { attempt, google, chooseLanguage } = useSignIn();
  const [mode, setMode] = useState<SignInMode>('signIn');
  const [passwordShown, setPasswordShown] = useState(false);
  const { control, handleSubmit, clearErrors, setFocus } = useForm<Credentials>({
    defaultValues: { email: '', password: '' },
  });
  const submit = handleSubmit((typed) => attempt.mutate({ way: mode, ...typed }));
  const busyWith = attempt.isPending ? attempt.variables.way : null;

  function switchTo(next: SignInMode) {
    setMode(next);
    clearErrors();
    attempt.reset();
  }

  return (
    <SignInPage onLanguage={chooseLanguage}>
      <Column gap="none">
        <Text role="heading" variant="title">
          {t(`auth.${mode}.title`)}
        </Text>
        <Row gap="none" wrap>
          <Text color="secondary">{t(`auth.${mode}.otherwise`)}</Text>
          <Button
            variant="link"
            label={t(mode === 'signIn' ? 'auth.signUp.submit' : 'auth.signIn.submit')}
            onPress={() => switchTo(mode === 'signIn' ? 'signUp' : 'signIn')}
          />
        </Row>
      </Column>
      <FormField
        control={control}
        name="email"
        label={t('auth.email')}
        icon="mail-outline"
        faultOf={(text) => (isEmail(text) ? undefined : t('problem.email-invalid'))}
        inputMode="email"
        autoComplete="email"
        enterKeyHint={mode === 'reset' ? 'send' : 'next'}
        onSubmitEditing={() => (mode === 'reset' ? submit() : setFocus('password'))}
      />
      {mode !== 'reset' && (
        <FormField
          control={control}
          name="password"
          label={t('auth.password')}
          icon="lock-closed-outline"
          faultOf={({ length }) =>
            length >= MIN_PASSWORD_LENGTH
              ? undefined
              : t('auth.passwordShort', { count: MIN_PASSWORD_LENGTH })
          }
          secureTextEntry={!passwordShown}
          autoComplete={mode === 'signUp' ? 'new-password' : 'current-password'}
          enterKeyHint="done"
          onSubmitEditing={() => submit()}
          trailing={
            <IconButton
              tone="bare"
              icon={passwordShown ? 'eye-outline' : 'eye-off-outline'}
              label={t(passwordShown ? 'auth.hide' : 'auth.show')}
              onPress={() => setPasswordShown(!passwordShown)}
            />
          }
        />
      )}
      <ErrorBanner error={attempt.error} />
      {mode === 'reset' && attempt.isSuccess && (
        <Banner tone="right" icon="mail" message={t('auth.resetSent')} />
      )}
      <Column gap="xs">
        <Button label={t(`auth.${mode}.submit`)} busy={busyWith === mode} onPress={submit} />
        {mode === 'signIn' && (
          <Button variant="link" label={t('auth.forgot')} onPress={() => switchTo('reset')} />
        )}
      </Column>
      {mode !== 'reset' && google !== 'off' && (
        <SocialSignIn
          testAccount={google === 'test'}
          busy={busyWith === 'google'}
          onPress={() => attempt.mutate({ way: 'google' })}
        />
      )}
    </SignInPage>
  );
}
