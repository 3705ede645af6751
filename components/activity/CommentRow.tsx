import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { CardHeading } from '@/components/common/CardHeading';
import { SPACING } from '@/constants/layout';
import { formatTimeOrDay } from '@/lib/format/dates';
import { splitAtMentions } from '@/lib/mentions';
import type { ActivityItem } from '@/services/activityApi';

export const AVATAR_SIZE = 32;

export const CommentRow = memo(function CommentRow({ item }: { item: ActivityItem }) {
  const parts = splitAtMentions(item.body ?? '', item.mentionedNames ?? []);
  return (
    <View accessible style={styles.row}>
      <Avatar name={item.actorName} size={AVATAR_SIZE} />
      <Card style={styles.card}>
        <CardHeading>
          <AppText variant="bodyStrong" style={styles.name}>
            {item.actorName}
          </AppText>
          <AppText variant="caption" color="textCaption">
            {formatTimeOrDay(item.createdAt)}
          </AppText>
        </CardHeading>
        <AppText selectable color="textSubtitle">
          {parts.map(({ text, isMention }, index) =>
            isMention ? (
              <AppText key={index} variant="bodyStrong" color="primary">
                {text}
              </AppText>
            ) : (
              text
            ),
          )}
        </AppText>
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  card: { flex: 1, gap: 2, paddingVertical: 10, paddingHorizontal: SPACING.md },
  name: { flexShrink: 1 },
});
