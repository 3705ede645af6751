import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { openEmailLink, splitAtLinks } from '@/lib/emailLinks';

import { TextAction } from './TextAction';

/** An email can be megabytes long, which would freeze the screen if it were laid out at once. */
const CHUNK_LENGTH = 5_000;

export function TextBody({ text, isMuted }: { text: string; isMuted?: boolean }) {
  const [shownLength, setShownLength] = useState(CHUNK_LENGTH);
  if (!text) return null;
  return (
    <>
      <AppText selectable color={isMuted ? 'textCaption' : 'textBody'}>
        {splitAtLinks(text.slice(0, shownLength)).map((part, index) =>
          part.isLink ? (
            <AppText
              key={index}
              role="link"
              color="primary"
              onPress={() => openEmailLink(part.text)}
              style={styles.link}
            >
              {part.text}
            </AppText>
          ) : (
            part.text
          ),
        )}
      </AppText>
      {text.length > shownLength && (
        <TextAction
          icon="chevron-down"
          label="Show more"
          onPress={() => setShownLength(shownLength * 2)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
