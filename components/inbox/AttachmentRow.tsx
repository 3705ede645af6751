import { useNavigation } from '@react-navigation/native';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { FileTile } from '@/components/documents/FileTile';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useIsOffline } from '@/hooks/useIsOffline';
import { usePermission } from '@/hooks/useProfile';
import { createThemedStyles, useColors } from '@/hooks/useTheme';
import { getErrorMessage } from '@/lib/api/errors';
import { formatFileSize, getFileExtension } from '@/lib/fileTypes';
import type { StackNavigation } from '@/lib/navigation';
import { showErrorToast, showSuccessToast } from '@/lib/toast';
import { type Attachment, useSaveAttachmentMutation } from '@/services/inboxApi';

const SAVE_ERRORS = { thread_not_linked: 'Link this email to a deal first.' };

interface AttachmentRowProps {
  attachment: Attachment;
  threadId: string;
  dealId: string | null | undefined;
}

export function AttachmentRow(props: AttachmentRowProps) {
  const styles = useStyles();
  const navigation = useNavigation<StackNavigation>();
  const canSave = usePermission('manage_deals') && !!props.dealId;
  const { id, name, contentType, sizeBytes } = props.attachment;
  const file = { id, name, contentType, sizeBytes };
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('Document', { source: 'attachment', ...file })}
        style={styles.file}
      >
        <FileTile file={file} size={36} />
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="textCaption">
            {getFileExtension(file).toUpperCase()} · {formatFileSize(sizeBytes)}
          </AppText>
        </View>
      </Touchable>
      {canSave && <SaveButton {...props} />}
    </View>
  );
}

function SaveButton({ attachment, threadId, dealId }: AttachmentRowProps) {
  const styles = useStyles();
  const colors = useColors();
  const isOffline = useIsOffline();
  const [saveAttachment, { data: document, isLoading }] = useSaveAttachmentMutation();

  async function saveToDeal() {
    const { error } = await saveAttachment({ threadId, attachmentId: attachment.id });
    if (error) showErrorToast(getErrorMessage(error, SAVE_ERRORS));
    else showSuccessToast('Saved to the deal’s documents.');
  }

  if (dealId === attachment.savedDealId || dealId === document?.dealId) {
    return (
      <View style={styles.save}>
        <Icon name="checkmark-circle" size={18} tone="green" />
        <AppText variant="tab" tone="green" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Saved
        </AppText>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`Save to deal: ${attachment.name}`}
      aria-busy={isLoading}
      disabled={isOffline || isLoading}
      onPress={saveToDeal}
      style={styles.save}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden size={18} color={colors.primary} />
      ) : (
        <Icon name="folder-open-outline" size={18} color="primary" />
      )}
      <AppText variant="tab" color="primary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        Save
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.border,
  },
  file: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: SPACING.sm },
  text: { flex: 1 },
  save: {
    minWidth: MIN_TOUCH_SIZE + SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderLeftWidth: 1,
    borderColor: colors.border,
  },
}));
