import { useState } from 'react';
import { View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { MAX_SEARCH_LENGTH, SEARCH_DEBOUNCE_MS } from '@/constants/limits';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles, useColors } from '@/hooks/useTheme';

import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  placeholder: string;
  /** The search in effect. Setting it to '' clears the field. */
  search: string;
  /** Called when typing pauses, so that a keystroke renders only this field. */
  onSearch(search: string): void;
  isOnHeader?: boolean;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps) {
  const { placeholder, search, onSearch, isOnHeader, autoFocus } = props;
  const styles = useStyles();
  const colors = useColors();
  const [text, setText] = useState(search);
  const [previousSearch, setPreviousSearch] = useState(search);
  const reportSearch = useDebouncedCallback(onSearch, SEARCH_DEBOUNCE_MS);
  const mutedColor = isOnHeader ? 'onHeaderMuted' : 'textCaption';

  if (search !== previousSearch) {
    setPreviousSearch(search);
    if (!search) setText('');
  }

  function changeText(newText: string) {
    setText(newText);
    reportSearch(newText.trim());
    if (!newText) reportSearch.flush();
  }

  return (
    <View style={[styles.box, isOnHeader && styles.headerBox]}>
      <Icon name="search-outline" size={18} color={mutedColor} />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors[mutedColor]}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={reportSearch.flush}
        maxLength={MAX_SEARCH_LENGTH}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, isOnHeader && styles.headerInput]}
      />
      {!!text && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={18}
          color={mutedColor}
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    borderRadius: RADIUS.round,
    backgroundColor: colors.inputBackground,
  },
  headerBox: { flex: 1, backgroundColor: colors.headerControl },
  input: { height: MIN_TOUCH_SIZE, fontSize: 15 },
  headerInput: { color: colors.onHeader },
}));
