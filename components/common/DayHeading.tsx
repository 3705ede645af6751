import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { formatDay } from '@/lib/format/dates';

import { SectionLabel } from './SectionLabel';

export function DayHeading({ time, action }: { time: string; action?: ReactNode }) {
  return (
    <View style={styles.heading}>
      <SectionLabel>{formatDay(time)}</SectionLabel>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
