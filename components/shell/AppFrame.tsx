import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { colors, shadows, sizes } from '@/constants/theme';
import { GestureRoot } from './GestureRoot';

/** On a wide window, the app is a centred column. */
export function AppFrame({ children }: { children: ReactNode }) {
  return (
    <GestureRoot style={styles.window}>
      <View role="main" style={styles.column}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>
      </View>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.track },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    backgroundColor: colors.page,
    boxShadow: shadows.card,
  },
});
