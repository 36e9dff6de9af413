import { createContext, use, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { useReducedMotion } from './useReducedMotion';

/** Left in view above the target, to keep the reader's place. */
const LEAD = 72;

const ScrollTo = createContext((_target: View) => {});

export function Scroll({ children }: { children: ReactNode }) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const animated = !useReducedMotion();

  function scrollTo(target: View) {
    if (!content.current) return;
    target.measureLayout(content.current, (_, top) =>
      scroll.current?.scrollTo({ y: Math.max(0, top - LEAD), animated }),
    );
  }

  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.grow}
    >
      <View ref={content} collapsable={false} style={[styles.grow, styles.content]}>
        <ScrollTo value={scrollTo}>{children}</ScrollTo>
      </View>
    </ScrollView>
  );
}

/** Brings its content into view in the nearest `Scroll` once `when` holds. */
export function IntoView({ when, children }: { when: boolean; children: ReactNode }) {
  const view = useRef<View>(null);
  const scrollTo = useEffectEvent(use(ScrollTo));
  useEffect(() => {
    if (when && view.current) scrollTo(view.current);
  }, [when]);
  return (
    <View ref={view} collapsable={false}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  grow: { flexGrow: 1 },
  content: { gap: space.gutter, padding: space.gutter },
});
