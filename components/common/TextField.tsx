import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon, type IconName } from './Icon';
import { InlineError } from './InlineError';

interface TextFieldProps extends Omit<AppTextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  error?: string;
}

export function TextField({ label, icon, trailing, error, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="captionStrong" color="textCaption">
        {label}
      </AppText>
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon name={icon} />}
        <AppTextInput
          aria-label={label}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
        />
        {trailing}
      </View>
      <InlineError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 18,
    borderRadius: 26,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.tones.red.text },
  input: { minHeight: 50 },
  multilineInput: { minHeight: 88, maxHeight: 160, paddingVertical: 14, textAlignVertical: 'top' },
}));
