import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { ROLE_LABELS } from '@/constants/roles';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useDraft } from '@/hooks/useDraft';
import { useProfile } from '@/hooks/useProfile';
import { filterByName, findMentionQuery, getMentionLabel, insertMention } from '@/lib/mentions';
import type { Colleague } from '@/services/colleaguesApi';
import type { DraftKey } from '@/store/draftsSlice';

const MAX_MATCH_COUNT = 20;
/** Half a row shows that the list scrolls. */
const VISIBLE_ROW_COUNT = 3.5;

interface MentionPickerProps {
  draftKey: DraftKey;
  /** Defaults to the end of the text. */
  caretIndex?: number;
  colleagues: Colleague[];
  onInsert(): void;
}

/** Lists the colleagues that match what follows an "@" at the caret. */
export function MentionPicker({ draftKey, caretIndex, colleagues, onInsert }: MentionPickerProps) {
  const userId = useProfile()?.user.id;
  const { draft, setText } = useDraft(draftKey);
  const text = draft?.text ?? '';
  const query = findMentionQuery(text, Math.min(caretIndex ?? text.length, text.length));
  if (!query) return null;
  const matches = filterByName(colleagues, query.search).filter(({ id }) => id !== userId);
  if (matches.length === 0) return null;

  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
      {matches.slice(0, MAX_MATCH_COUNT).map((colleague) => {
        const label = getMentionLabel(colleague, colleagues);
        return (
          <Touchable
            key={colleague.id}
            aria-label={`Mention ${label}`}
            onPress={() => {
              setText(insertMention(text, query, label));
              onInsert();
            }}
            style={styles.row}
          >
            <Avatar name={colleague.name} size={32} />
            <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {label}
            </AppText>
            <AppText
              variant="caption"
              color="textCaption"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {ROLE_LABELS[colleague.role]}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { maxHeight: MIN_TOUCH_SIZE * VISIBLE_ROW_COUNT },
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
});
