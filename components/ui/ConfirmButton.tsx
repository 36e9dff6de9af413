import { useState } from 'react';
import { useText } from '@/locales/useText';
import { ErrorBanner } from './Banner';
import { Button, type ButtonProps } from './Button';
import { Dialog } from './Dialog';

interface Props extends Omit<ButtonProps, 'onPress'> {
  question: string;
  consequence: string;
  destructive?: boolean;
  error: unknown;
  onConfirm(outcome: { onSuccess(): void }): void;
}

/** A button that asks before it acts, and keeps asking until the action has succeeded. */
export function ConfirmButton(props: Props) {
  const { question, consequence, destructive, error, busy, onConfirm, ...button } = props;
  const { t } = useText();
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);
  return (
    <>
      <Button {...button} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title={question}
          message={consequence}
          onClose={close}
          actions={
            <>
              <ErrorBanner error={error} />
              <Button
                variant={destructive ? 'danger' : 'main'}
                label={button.label}
                busy={busy}
                onPress={() => onConfirm({ onSuccess: close })}
              />
              <Button variant="outline" label={t('common.cancel')} onPress={close} />
            </>
          }
        />
      )}
    </>
  );
}
