import {
  Button,
  Column,
  IconButton,
  ProgressBar,
  Row,
  Text,
  type ButtonProps,
} from '@/components/ui';
import { useText } from '@/locales/useText';

interface Props {
  position: number;
  total: number;
  next: ButtonProps;
  /** Null on the first page; absent where there is no going back. */
  onPrevious?: (() => void) | null;
  onOverview?(): void;
}

/** The footer of anything that is worked through page by page. */
export function Pager({ position, total, next, onPrevious, onOverview }: Props) {
  const { t } = useText();
  return (
    <>
      <Row gap="md">
        <Column fill>
          <ProgressBar height={6} share={position / total} label={t('pager.progress')} />
        </Column>
        <Text variant="label" color="secondary">
          {position}/{total}
        </Text>
      </Row>
      <Row>
        {onPrevious !== undefined && (
          <IconButton
            large
            icon="arrow-back"
            label={t('pager.previous')}
            disabled={!onPrevious}
            onPress={() => onPrevious?.()}
          />
        )}
        {onOverview && (
          <IconButton large icon="grid-outline" label={t('pager.overview')} onPress={onOverview} />
        )}
        <Button fill {...next} />
      </Row>
    </>
  );
}
