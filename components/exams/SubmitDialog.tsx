import { Banner, Button, Dialog, StatTiles } from '@/components/ui';
import { useText } from '@/locales/useText';

interface Props {
  /** What ends: the listening section of a full test, or the test. */
  ending: 'section' | 'test';
  answered: number;
  blank: number;
  flagged: number;
  onConfirm(): void;
  onClose(): void;
}

export function SubmitDialog({ ending, answered, blank, flagged, onConfirm, onClose }: Props) {
  const { t } = useText();
  return (
    <Dialog
      title={t(`runner.${ending}.ask`)}
      onClose={onClose}
      actions={
        <>
          <Button label={t(`runner.${ending}.end`)} onPress={onConfirm} />
          <Button variant="outline" label={t('runner.keepGoing')} onPress={onClose} />
        </>
      }
    >
      <StatTiles
        stats={[
          {
            icon: 'radio-button-on',
            color: 'green',
            value: answered,
            label: t('question.answered'),
          },
          { icon: 'remove-circle', color: 'orange', value: blank, label: t('question.blank') },
          { icon: 'flag', color: 'yellow', value: flagged, label: t('question.flagged') },
        ]}
      />
      <Banner tone="waiting" message={t(`runner.${ending}.warning`)} />
    </Dialog>
  );
}
