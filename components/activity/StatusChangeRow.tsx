import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { StatusPill } from '@/components/deal/StatusPill';
import { SPACING } from '@/constants/layout';
import { formatTimeOrDay } from '@/lib/format/dates';
import type { ActivityItem } from '@/services/activityApi';

import { AVATAR_SIZE } from './CommentRow';

export const StatusChangeRow = memo(function StatusChangeRow({ item }: { item: ActivityItem }) {
  return (
    <View accessible style={styles.row}>
      <View style={styles.icon}>
        <Icon name="swap-horizontal" size={18} />
      </View>
      <View style={styles.body}>
        <View style={styles.line}>
          <AppText variant="caption" color="textCaption" style={styles.actor}>
            {item.actorName} moved this to
          </AppText>
          {item.status && <StatusPill status={item.status} />}
          <AppText variant="caption" color="textCaption">
            {formatTimeOrDay(item.createdAt)}
          </AppText>
        </View>
        {!!item.reason && (
          <AppText selectable color="textSubtitle">
            “{item.reason}”
          </AppText>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  icon: { width: AVATAR_SIZE, height: 24, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  actor: { flexShrink: 1 },
});
