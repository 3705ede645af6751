import { useEffect, useState } from 'react';

import { type OfferFields, toOfferTerms } from '@/lib/offerForm';
import { type OfferPreview, usePreviewOfferMutation } from '@/services/offersApi';

import { useIsOffline } from './useIsOffline';

const PREVIEW_DEBOUNCE_MS = 250;

interface PreviewResult {
  fields: OfferFields;
  preview?: OfferPreview;
  error?: unknown;
}

/**
 * Asks the server what `fields` would cost when typing pauses. The last preview stays, marked
 * stale, until the next arrives.
 */
export function useOfferPreview(dealId: string, fields: OfferFields, isEnabled: boolean) {
  const [previewOffer] = usePreviewOfferMutation({ selectFromResult: () => ({}) });
  const isOffline = useIsOffline();
  const [result, setResult] = useState<PreviewResult>();

  useEffect(() => {
    if (!isEnabled || isOffline) return;
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const { data, error } = await previewOffer({ dealId, ...toOfferTerms(fields) });
      if (isCurrent) setResult({ fields, preview: data, error });
    }, PREVIEW_DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [dealId, fields, isEnabled, isOffline, previewOffer]);

  const isStale = result?.fields !== fields;
  return {
    preview: isEnabled ? result?.preview : undefined,
    error: isStale ? undefined : result?.error,
    isStale,
  };
}
