import { View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { colors, type ColorName } from '@/constants/theme';

interface Props {
  /** From 0 to 1. */
  share: number;
  label: string;
  color?: ColorName;
  track?: ColorName;
  height?: number;
}

export function ProgressBar({ share, label, color = 'brand', track = 'track', height = 8 }: Props) {
  const progress = Math.min(1, share || 0);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Bar
        progress={progress}
        animated={false}
        width={null}
        height={height}
        borderRadius={height / 2}
        borderWidth={0}
        color={colors[color]}
        unfilledColor={colors[track]}
      />
    </View>
  );
}
