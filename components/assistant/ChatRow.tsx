import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSlice } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useIsOffline } from '@/hooks/useIsOffline';
import { formatDay, formatTime } from '@/lib/format/dates';
import type { AiThread } from '@/services/assistantApi';

interface ChatRowProps {
  thread: AiThread;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  onOpen(thread: AiThread): void;
  onDelete(thread: AiThread): void;
}

export const ChatRow = memo(function ChatRow(props: ChatRowProps) {
  const { thread, isFirstOfDay, isLastOfDay, onOpen, onDelete } = props;
  const isOffline = useIsOffline();
  return (
    <>
      {isFirstOfDay && (
        <View style={styles.day}>
          <SectionLabel>{formatDay(thread.updatedAt)}</SectionLabel>
        </View>
      )}
      <CardSlice isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <View style={styles.row}>
          <View style={styles.summary}>
            <ListRow
              title={thread.title}
              subtitle={formatTime(thread.updatedAt)}
              leading={<IconTile icon="chatbubble-outline" tone="blue" />}
              trailing={null}
              onPress={() => onOpen(thread)}
            />
          </View>
          <Touchable
            aria-label={`Delete ${thread.title}`}
            disabled={isOffline}
            onPress={() => onDelete(thread)}
            style={styles.deleteButton}
          >
            <Icon name="trash-outline" />
          </Touchable>
        </View>
      </CardSlice>
    </>
  );
});

const styles = StyleSheet.create({
  day: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row' },
  summary: { flex: 1 },
  deleteButton: {
    width: MIN_TOUCH_SIZE + SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
