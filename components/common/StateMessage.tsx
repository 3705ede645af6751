import { ScrollView, StyleSheet } from 'react-native';

import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useIsNarrow } from '@/hooks/useLayout';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface StateMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; disabled?: boolean; onPress(): void };
}

/** Replaces content that is empty or failed, and says what to do next. Large text scrolls. */
export function StateMessage({ icon, tone = 'blue', title, message, action }: StateMessageProps) {
  const isNarrow = useIsNarrow();
  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, isNarrow && styles.narrowContainer]}
    >
      <IconTile icon={icon} tone={tone} size={isNarrow ? 52 : 72} />
      <AppText role="heading" aria-level={2} variant="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSubtitle" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  narrowContainer: { padding: SPACING.sm },
  title: { marginTop: SPACING.sm, textAlign: 'center' },
  message: { maxWidth: 280, textAlign: 'center' },
  action: { marginTop: SPACING.sm, minHeight: 46 },
});
