import RenderHtml, { type MixedStyleRecord } from '@native-html/render';
import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';

import type { Palette } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { FONTS, MAX_FONT_SCALE, TEXT_STYLES } from '@/constants/typography';
import { useColors } from '@/hooks/useTheme';
import { openEmailLink } from '@/lib/emailLinks';

import { HtmlTable } from './HtmlTable';
import { TextAction } from './TextAction';

/** The server renames each image's `src` to this, so that nothing loads by default. */
const BLOCKED_SOURCE = ' data-remote-src="';
const IMAGE_TAGS = ['img'];
const FONT_FAMILIES = Object.values(FONTS);
const RENDERERS = { table: HtmlTable };
const RENDERERS_PROPS = { a: { onPress: (_event: unknown, url: string) => openEmailLink(url) } };
const TEXT_PROPS = { selectable: true, maxFontSizeMultiplier: MAX_FONT_SCALE };

function buildTagStyles(colors: Palette): MixedStyleRecord<string> {
  // Each weight is its own font family.
  const bold = { fontFamily: FONTS.semiBold, fontWeight: 'normal' } as const;
  const block = { marginTop: SPACING.xs, marginBottom: SPACING.xs };
  const heading = { ...bold, ...block, ...TEXT_STYLES.rowTitle };
  const list = { ...block, paddingLeft: 18 };
  return {
    ...Object.fromEntries(['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((tag) => [tag, heading])),
    body: { ...TEXT_STYLES.body, color: colors.textBody },
    a: { color: colors.primary, textDecorationColor: colors.primary },
    b: bold,
    strong: bold,
    th: bold,
    p: block,
    ul: list,
    ol: list,
    li: { paddingLeft: SPACING.xs },
    pre: { ...block, whiteSpace: 'pre' },
    img: { alignSelf: 'flex-start' },
    hr: { backgroundColor: colors.border },
    tr: { borderBottomWidth: 1, borderBottomColor: colors.border, paddingVertical: SPACING.xs },
    blockquote: {
      ...block,
      marginLeft: 0,
      marginRight: 0,
      paddingLeft: SPACING.sm,
      borderLeftWidth: 2,
      borderLeftColor: colors.chartBar,
      color: colors.textCaption,
    },
  };
}

/** `html` is sanitized by the server. A remote image tells its sender that the mail was read. */
export const HtmlBody = memo(function HtmlBody({ html }: { html: string }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [showsImages, setShowsImages] = useState(false);
  const tagStyles = useMemo(() => buildTagStyles(colors), [colors]);

  return (
    <>
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <RenderHtml
          source={{ html: showsImages ? html.replaceAll(BLOCKED_SOURCE, ' src="') : html }}
          ignoredDomTags={showsImages ? undefined : IMAGE_TAGS}
          contentWidth={width}
          tagsStyles={tagStyles}
          systemFonts={FONT_FAMILIES}
          defaultTextProps={TEXT_PROPS}
          renderers={RENDERERS}
          renderersProps={RENDERERS_PROPS}
          enableCSSInlineProcessing={false}
          enableExperimentalBRCollapsing
        />
      </View>
      {!showsImages && html.includes(BLOCKED_SOURCE) && (
        <TextAction icon="image-outline" label="Load images" onPress={() => setShowsImages(true)} />
      )}
    </>
  );
});
