import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useHasLargeText } from '@/hooks/useLayout';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleTone?: Tone;
  subtitle?: string;
  /** For an email address, which would wrap within a word. */
  truncatesSubtitle?: boolean;
  leading?: ReactNode;
  /** Defaults to a check mark or a chevron. Pass null for neither. */
  trailing?: ReactNode;
  /** Makes the row one choice of several. */
  isSelected?: boolean;
  disabled?: boolean;
  onPress?(): void;
}

/** A row of a CardGroup or CardSlice. */
export function ListRow(props: ListRowProps) {
  const { title, titleTone, subtitle, leading, trailing, isSelected, disabled, onPress } = props;
  const titleLineCount = useHasLargeText() ? 4 : 2;
  const isChoice = isSelected !== undefined;
  const indicator = isChoice
    ? isSelected && <Icon name="checkmark-circle" size={22} color="primary" />
    : onPress && <Icon name="chevron-forward" size={18} />;
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" tone={titleTone} numberOfLines={titleLineCount}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText
            variant="caption"
            color="textCaption"
            numberOfLines={props.truncatesSubtitle ? 1 : undefined}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing === undefined ? indicator : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
