import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSlice } from '@/components/common/Card';
import { DayHeading } from '@/components/common/DayHeading';
import { IconButton } from '@/components/common/IconButton';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { SPACING } from '@/constants/layout';
import { useIsOffline } from '@/hooks/useIsOffline';
import { formatTime } from '@/lib/format/dates';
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
      {isFirstOfDay && <DayHeading time={thread.updatedAt} />}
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
          <IconButton
            icon="trash-outline"
            label={`Delete ${thread.title}`}
            disabled={isOffline}
            onPress={() => onDelete(thread)}
            style={styles.deleteButton}
          />
        </View>
      </CardSlice>
    </>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  summary: { flex: 1 },
  deleteButton: { marginRight: SPACING.xs },
});
