import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** The lock's cover, or null. A Modal is drawn above the whole app, so it shows this itself. */
export const LockCoverContext = createContext<ReactNode>(null);

/** Shows `cover` in place of `children`, which keep their state and scroll position. */
export function Coverable({ cover, children }: { cover: ReactNode; children: ReactNode }) {
  const isCovered = !!cover;
  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.fill, isCovered && styles.covered]}
      >
        {children}
      </View>
      {isCovered && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
