import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Icon } from '@/components/common/Icon';
import { Sheet } from '@/components/common/Sheet';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useIsOffline } from '@/hooks/useIsOffline';
import { usePermission } from '@/hooks/useProfile';
import type { Deal } from '@/services/dealsApi';

import { AssigneePicker } from './AssigneePicker';

/** The deal's assignee, which opens a picker for a role that may reassign. */
export function AssigneeControl({ deal }: { deal: Deal }) {
  const canAssign = usePermission('manage_deals');
  const isOffline = useIsOffline();
  const [isOpen, setIsOpen] = useState(false);
  const label = deal.assigneeName ? `Assigned to ${deal.assigneeName}` : 'Unassigned';

  const content = (
    <>
      {deal.assigneeName ? (
        <Avatar name={deal.assigneeName} size={24} />
      ) : (
        <Icon name="person-circle-outline" size={24} color="onHeaderMuted" />
      )}
      <AppText variant="label" color="onHeaderMuted" numberOfLines={1} style={styles.label}>
        {deal.assigneeName ?? 'Unassigned'}
      </AppText>
    </>
  );
  return (
    <>
      {canAssign && !isOffline ? (
        <Touchable
          aria-label={`${label}. Change assignee`}
          onPress={() => setIsOpen(true)}
          style={styles.row}
        >
          {content}
          <Icon name="chevron-down" size={14} color="onHeaderMuted" />
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={label} style={styles.row}>
          {content}
        </View>
      )}
      <Sheet title="Assign to" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <AssigneePicker deal={deal} onDone={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
