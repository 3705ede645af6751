import { Button } from '@/components/common/Button';
import { InlineError } from '@/components/common/InlineError';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import { DEAL_STATUSES } from '@/constants/dealStatuses';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { StatusChangeForm } from '@/hooks/useStatusChange';
import type { Deal } from '@/services/dealsApi';

import { StatusChoices } from './StatusChoices';

const MAX_REASON_LENGTH = 1000;

export function StatusSheet({ deal, form }: { deal: Deal; form: StatusChangeForm }) {
  const isOffline = useIsOffline();
  return (
    <Sheet
      title="Change status"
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
        onSelect={form.setStatus}
      />
      <TextField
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
