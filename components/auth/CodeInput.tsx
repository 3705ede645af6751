import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { AppTextInput } from '@/components/common/AppTextInput';
import { RADIUS, SPACING } from '@/constants/layout';
import { SIGN_IN_CODE_LENGTH } from '@/constants/limits';
import { createThemedStyles } from '@/hooks/useTheme';

/** Finds the code in pasted text such as "Your code is 482 916. It expires in 10 minutes." */
function extractCode(text: string, previousCode: string): string {
  const isReplacement =
    previousCode.length === SIGN_IN_CODE_LENGTH && text.startsWith(previousCode);
  const newText = isReplacement ? text.slice(previousCode.length) : text;
  const digits = newText.match(/\d{3}[\s-]?\d{3}(?!\d)/)?.[0] ?? newText;
  return digits.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** One invisible input over six boxes, so that paste and one-time-code autofill work. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === code.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <AppText
              variant="display"

              style={styles.digit}
            >
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <AppTextInput
        aria-label="6-digit code"
        value={code}
        onChangeText={(text) => onChange(extractCode(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        selectionColor="transparent"
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.tones.red.text },
  digit: { fontSize: 24 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
}));
