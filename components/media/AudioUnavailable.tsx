import { Text, useAnnouncement } from '@/components/ui';
import { useText } from '@/locales/useText';

export function AudioUnavailable() {
  const words = useText().t('media.noAudio');
  useAnnouncement(words);
  return (
    <Text role="alert" variant="strong" color="wrong">
      {words}
    </Text>
  );
}
