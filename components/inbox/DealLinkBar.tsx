import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { InlineError } from '@/components/common/InlineError';
import { Sheet } from '@/components/common/Sheet';
import { Touchable } from '@/components/common/Touchable';
import { StatusPill } from '@/components/deal/StatusPill';
import { MIN_TOUCH_SIZE, PAGE_MARGIN, RADIUS, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsOffline } from '@/hooks/useIsOffline';
import { usePermission } from '@/hooks/useProfile';
import { createThemedStyles } from '@/hooks/useTheme';
import { getErrorMessage } from '@/lib/api/errors';
import type { StackNavigation } from '@/lib/navigation';
import { type Thread, useUpdateThreadMutation } from '@/services/inboxApi';

import { DealPicker } from './DealPicker';

/** Opens the linked deal, and lets the user set, change or remove the link. */
export function DealLinkBar({ thread }: { thread: Thread }) {
  const styles = useStyles();
  const navigation = useNavigation<StackNavigation>();
  const canLink = usePermission('collaborate');
  const isOffline = useIsOffline();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [isPicking, setIsPicking] = useState(false);
  const [updateThread] = useUpdateThreadMutation();
  const { dealId, merchantName, dealStatus } = thread;

  const link = useAsyncAction(async (newDealId: string | null) => {
    await updateThread({ threadId: thread.id, dealId: newDealId }).unwrap();
    setIsPicking(false);
  });

  function openPicker() {
    link.clearError();
    setIsPicking(true);
  }

  if (!dealId && !canLink) return null;
  // On a small phone, the bar and the keyboard together would hide the messages.
  return (
    <>
      <View style={[styles.bar, isKeyboardVisible && styles.hidden]}>
        <Touchable
          disabled={!dealId && isOffline}
          onPress={dealId ? () => navigation.navigate('Deal', { dealId }) : openPicker}
          style={styles.deal}
        >
          <Icon name={dealId ? 'briefcase-outline' : 'link-outline'} size={18} color="primary" />
          <AppText
            variant="bodyStrong"
            color={dealId ? 'textBody' : 'primary'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.name}
          >
            {merchantName ?? 'Link to a deal'}
          </AppText>
          {dealStatus ? (
            <View style={styles.status}>
              <StatusPill status={dealStatus} />
            </View>
          ) : (
            <Icon name="chevron-forward" size={18} />
          )}
        </Touchable>
        {!!dealId && canLink && (
          <IconButton
            icon="swap-horizontal"
            label="Change linked deal"
            size={18}
            color="primary"
            disabled={isOffline}
            onPress={openPicker}
            style={styles.changeButton}
          />
        )}
      </View>
      <Sheet
        hasList
        title="Link to a deal"
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        titleAction={
          !!dealId && (
            <Button
              variant="text"
              label="Remove link"
              disabled={link.isPending}
              onPress={() => link.run(null)}
            />
          )
        }
        footer={link.error ? <InlineError message={getErrorMessage(link.error)} /> : undefined}
      >
        <DealPicker thread={thread} disabled={link.isPending} onSelect={link.run} />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    marginHorizontal: PAGE_MARGIN,
    marginTop: 10,
    marginBottom: 6,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  hidden: { display: 'none' },
  deal: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    paddingRight: 10,
    paddingVertical: SPACING.xs,
  },
  name: { flex: 1 },
  status: { maxWidth: '45%' },
  changeButton: { borderLeftWidth: 1, borderColor: colors.border },
}));
