import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CardGroup } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { QueryContent } from '@/components/common/QueryContent';
import type { Tone } from '@/constants/colors';
import { PAGE_MARGIN, SPACING } from '@/constants/layout';
import { useListSuggestedPromptsQuery } from '@/services/assistantApi';

const TILES: { keyword: RegExp; icon: IconName; tone: Tone }[] = [
  { keyword: /reply/i, icon: 'mail-outline', tone: 'orange' },
  { keyword: /broker/i, icon: 'people-outline', tone: 'blue' },
  { keyword: /approv/i, icon: 'checkmark-circle-outline', tone: 'teal' },
  { keyword: /offer/i, icon: 'pricetag-outline', tone: 'purple' },
  { keyword: /queue/i, icon: 'file-tray-outline', tone: 'orange' },
  { keyword: /review/i, icon: 'hourglass-outline', tone: 'amber' },
  { keyword: /return/i, icon: 'arrow-undo-outline', tone: 'red' },
  { keyword: /renew/i, icon: 'refresh-outline', tone: 'green' },
];

function PromptTile({ prompt }: { prompt: string }) {
  const tile = TILES.find(({ keyword }) => keyword.test(prompt));
  return <IconTile icon={tile?.icon ?? 'stats-chart-outline'} tone={tile?.tone ?? 'amber'} />;
}

interface WelcomeProps {
  disabled: boolean;
  onAsk(question: { content: string }): void;
}

/** A new thread: questions to start with, for the user's role. */
export function Welcome({ disabled, onAsk }: WelcomeProps) {
  const query = useListSuggestedPromptsQuery();
  return (
    <ScrollView
      tabIndex={0}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <IconTile icon="sparkles" tone="orange" size={52} />
      <View>
        <AppText role="heading" aria-level={2} variant="title">
          Ask about your book
        </AppText>
        <AppText color="textSubtitle">Answers use only what your role can see.</AppText>
      </View>
      <QueryContent query={query} subject="suggested questions">
        {({ items }) => (
          <CardGroup>
            {items.map(({ content }) => (
              <ListRow
                key={content}
                title={content}
                leading={<PromptTile prompt={content} />}
                disabled={disabled}
                onPress={() => onAsk({ content })}
              />
            ))}
          </CardGroup>
        )}
      </QueryContent>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACING.lg,
  },
});
