import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Chip, ChipGroup } from '@/components/common/Chip';
import { InlineError } from '@/components/common/InlineError';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import { SPACING } from '@/constants/layout';
import { FREQUENCY_LABELS } from '@/constants/offers';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useHasLargeText } from '@/hooks/useLayout';
import type { OfferForm } from '@/hooks/useOfferForm';

import { OfferPreviewCard } from './OfferPreviewCard';

export function OfferSheet({ title, form }: { title: string; form: OfferForm }) {
  const isOffline = useIsOffline();
  const columnStyle = useHasLargeText() ? styles.fullWidth : styles.column;
  const { fields, changeFields, getFieldError } = form;
  return (
    <Sheet
      title={title}
      isOpen={form.isOpen}
      onClose={form.close}
      titleAction={
        <ChipGroup>
          {(['daily', 'weekly'] as const).map((frequency) => (
            <Chip
              key={frequency}
              label={FREQUENCY_LABELS[frequency]}
              isSelected={frequency === fields.frequency}
              onPress={() => changeFields({ frequency })}
            />
          ))}
        </ChipGroup>
      }
      footer={
        <>
          <InlineError message={form.errorMessage} />
          <Button
            label="Save draft"
            isBusy={form.isSaving}
            disabled={isOffline}
            onPress={form.save}
          />
        </>
      }
    >
      <TextField
        label="Amount"
        icon="logo-usd"
        placeholder="60,000 or 60k"
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        value={fields.amount}
        onChangeText={(amount) => changeFields({ amount })}
        error={getFieldError('amount')}
      />
      <View style={styles.row}>
        <View style={columnStyle}>
          <TextField
            label="Factor rate"
            placeholder="e.g. 1.35"
            inputMode="decimal"
            value={fields.factorRate}
            onChangeText={(factorRate) => changeFields({ factorRate })}
            error={getFieldError('factorRate')}
          />
        </View>
        <View style={columnStyle}>
          <TextField
            label="Term in banking days"
            placeholder="e.g. 120"
            inputMode="numeric"
            value={fields.termDays}
            onChangeText={(termDays) => changeFields({ termDays })}
            error={getFieldError('termDays')}
          />
        </View>
      </View>
      <OfferPreviewCard form={form} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  column: { flex: 1 },
});
