import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/common/Button';
import { InlineError } from '@/components/common/InlineError';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import {
  FundingConfirmation,
  FundingConfirmationFooter,
} from '@/components/funding/FundingConfirmation';
import { DEAL_STATUSES } from '@/constants/dealStatuses';
import { useFundingForm } from '@/hooks/useFundingForm';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { StatusChangeForm } from '@/hooks/useStatusChange';
import type { Deal, DealStatus } from '@/services/dealsApi';

import { StatusChoices } from './StatusChoices';

const MAX_REASON_LENGTH = 1000;

export function StatusSheet({ deal, form }: { deal: Deal; form: StatusChangeForm }) {
  const isOffline = useIsOffline();
  const funding = useFundingForm(deal, form.close);
  const reasonRef = useRef<TextInput>(null);

  useEffect(() => {
    if (form.reasonError) reasonRef.current?.focus();
  }, [form.reasonError]);

  if (form.status === 'funded' && funding.offer && (funding.isRequired || funding.errorMessage)) {
    return (
      <Sheet
        title="Record funding"
        titleAction={
          <Button variant="text" label="Other status" onPress={() => form.setStatus(undefined)} />
        }
        isOpen={form.isOpen}
        onClose={form.close}
        footer={<FundingConfirmationFooter offer={funding.offer} form={funding} />}
      >
        <FundingConfirmation offer={funding.offer} form={funding} />
      </Sheet>
    );
  }

  function selectStatus(status: DealStatus) {
    funding.clearError();
    form.setStatus(status);
  }

  return (
    <Sheet
      title="Change status"
      followsEnd={Boolean(form.reasonError)}
      isOpen={form.isOpen}
      onClose={form.close}
      footer={
        <>
          <InlineError message={form.conflictMessage ?? form.errorMessage} />
          <Button
            label={form.status ? `Move to ${DEAL_STATUSES[form.status].label}` : 'Choose a status'}
            disabled={!form.status || isOffline}
            isBusy={form.isSaving}
            onPress={form.save}
          />
        </>
      }
    >
      <StatusChoices
        deal={deal}
        currentStatus={form.currentStatus}
        selectedStatus={form.status}
        fundedDisabledReason={funding.disabledReason}
        onSelect={selectStatus}
      />
      <TextField
        ref={reasonRef}
        multiline
        label={form.needsReason ? 'Reason' : 'Reason (optional)'}
        placeholder="Your team sees this in Activity"
        maxLength={MAX_REASON_LENGTH}
        value={form.reason}
        onChangeText={form.setReason}
        error={form.reasonError}
      />
    </Sheet>
  );
}
