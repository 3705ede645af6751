import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { FONTS, MAX_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles, useColors, useThemeName } from '@/hooks/useTheme';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A bare input in the app's type and colors. Its container draws the border and the focus. */
export function AppTextInput({ style, ...props }: AppTextInputProps) {
  const styles = useStyles();
  return (
    <TextInput
      keyboardAppearance={useThemeName()}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={useColors().textCaption}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.textBody,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
