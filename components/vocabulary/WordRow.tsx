import { StyleSheet } from 'react-native';
import { Picture } from '@/components/media/Picture';
import { ListRow } from '@/components/ui';
import { radii } from '@/constants/theme';
import type { Word } from '@/domain/content';
import { useText } from '@/locales/useText';

interface Props {
  word: Pick<Word, 'headword' | 'meaning'> & Partial<Pick<Word, 'image'>>;
  viewed: boolean;
  onPress(): void;
}

export function WordRow({ word: { headword, meaning, image }, viewed, onPress }: Props) {
  const { t } = useText();
  return (
    <ListRow
      leading={image ? <Picture path={image} style={styles.thumbnail} /> : null}
      title={headword}
      facts={meaning.vi}
      status={viewed ? { tone: 'done', label: t('status.viewed') } : undefined}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 60, height: 45, borderRadius: radii.answer },
});
