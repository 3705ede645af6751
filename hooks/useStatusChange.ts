import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { DEAL_STATUSES } from '@/constants/dealStatuses';
import { getErrorMessage, toApiError } from '@/lib/api/errors';
import { playLightHaptic } from '@/lib/haptics';
import { showSuccessToast } from '@/lib/toast';
import {
  type Deal,
  type DealStatus,
  useChangeStatusMutation,
  useLazyGetLatestStatusChangeQuery,
} from '@/services/dealsApi';

import { useAsyncAction } from './useAsyncAction';
import { useDraft } from './useDraft';
import { useProfile } from './useProfile';

/** `id_conflict` means that the user's own earlier attempt was stored before it timed out. */
const CONFLICT_CODES = ['stale_status', 'id_conflict'];
const ERROR_MESSAGES = {
  deal_funded: 'A funded deal can only be closed or reopened.',
  funding_required: 'A deal becomes funded when its funding is recorded.',
};

const createAttempt = (expectedStatus: DealStatus) => ({ id: randomUUID(), expectedStatus });

/** The state of the status sheet. The reason is a draft, so leaving the deal keeps it. */
export function useStatusChange(deal: Deal) {
  const userId = useProfile()?.user.id;
  const [changeStatus] = useChangeStatusMutation();
  const [getLatestChange] = useLazyGetLatestStatusChangeQuery();
  const [isOpen, setIsOpen] = useState(false);
  // `deal.status` follows live updates. The attempt keeps the status that the user decided on.
  const [attempt, setAttempt] = useState(() => createAttempt(deal.status));
  const [status, setStatus] = useState<DealStatus>();
  const { draft, setText: setReason } = useDraft(`reason:${deal.id}`);
  const reason = draft?.text ?? '';
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [conflictMessage, setConflictMessage] = useState<string>();
  const needsReason = status === 'declined';
  const isReasonMissing = needsReason && !reason.trim();

  function startAttempt(currentStatus: DealStatus) {
    setAttempt(createAttempt(currentStatus));
    setStatus(undefined);
    setHasSubmitted(false);
  }

  async function reportConflict() {
    const change = await getLatestChange({ dealId: deal.id }).unwrap();
    if (!change) return;
    const actor = change.actorId === userId ? 'You' : change.actorName;
    const { label } = DEAL_STATUSES[change.status];
    setConflictMessage(`${actor} already moved this deal to ${label}. Your change wasn’t saved.`);
    startAttempt(change.status);
  }

  const save = useAsyncAction(async () => {
    setHasSubmitted(true);
    if (!status || isReasonMissing) return;
    setConflictMessage(undefined);
    try {
      await changeStatus({ dealId: deal.id, ...attempt, status, reason: reason.trim() }).unwrap();
    } catch (error) {
      if (CONFLICT_CODES.includes(toApiError(error).code)) return reportConflict();
      throw error;
    }
    playLightHaptic();
    showSuccessToast(`Moved to ${DEAL_STATUSES[status].label}`);
    setIsOpen(false);
    setHasSubmitted(false);
    setReason('');
  });

  function open() {
    startAttempt(deal.status);
    setConflictMessage(undefined);
    save.clearError();
    setIsOpen(true);
  }

  return {
    isOpen,
    open,
    close: () => setIsOpen(false),
    currentStatus: attempt.expectedStatus,
    status,
    setStatus,
    reason,
    setReason,
    needsReason,
    reasonError: hasSubmitted && isReasonMissing ? 'Say why this deal is declined.' : undefined,
    conflictMessage,
    errorMessage: save.error ? getErrorMessage(save.error, ERROR_MESSAGES) : undefined,
    isSaving: save.isPending,
    save: save.run,
  };
}

export type StatusChangeForm = ReturnType<typeof useStatusChange>;
