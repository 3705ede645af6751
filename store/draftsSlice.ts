import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OfferFields } from '@/lib/offerForm';

/** Unsent text. `id` is sent with it, so that a retry after a timeout creates nothing twice. */
export interface Draft {
  id: string;
  text: string;
}

export type DraftKey = `${'comment' | 'reply' | 'question' | 'reason'}:${string}`;

/** Unsaved offer terms. `id` becomes the id of a new offer, as with Draft. */
export interface OfferDraft {
  id: string;
  fields: OfferFields;
}

interface DraftsState {
  byKey: Partial<Record<DraftKey, Draft>>;
  /** By offer id, or by deal id for a new offer. */
  offers: Partial<Record<string, OfferDraft>>;
}

const initialState: DraftsState = { byKey: {}, offers: {} };

/** Returns what the user typed after `sentText`, or all of `draftText` if it was rewritten. */
export function getUnsentText(draftText: string, sentText: string): string {
  const [text, prefix] = [draftText.trimStart(), sentText.trim()];
  return text.startsWith(prefix) ? text.slice(prefix.length).trimStart() : text;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    saveDraft(state, { payload }: PayloadAction<{ key: DraftKey; draft: Draft }>) {
      state.byKey[payload.key] = payload.draft;
    },
    /** Moves what follows `sentText` to another composer, under the new `id`. */
    moveUnsentText(
      state,
      { payload }: PayloadAction<{ from: DraftKey; to: DraftKey; sentText: string; id: string }>,
    ) {
      const text = getUnsentText(state.byKey[payload.from]?.text ?? '', payload.sentText);
      delete state.byKey[payload.from];
      if (text) state.byKey[payload.to] = { id: payload.id, text };
    },
    deleteDraft(state, { payload: key }: PayloadAction<DraftKey>) {
      delete state.byKey[key];
    },
    saveOfferDraft(state, { payload }: PayloadAction<{ key: string; draft: OfferDraft }>) {
      state.offers[payload.key] = payload.draft;
    },
    deleteOfferDraft(state, { payload: key }: PayloadAction<string>) {
      delete state.offers[key];
    },
  },
});

export const { deleteDraft, deleteOfferDraft, moveUnsentText, saveDraft, saveOfferDraft } =
  draftsSlice.actions;

export function selectDraftCount({ drafts }: { drafts: DraftsState }): number {
  return Object.keys(drafts.byKey).length + Object.keys(drafts.offers).length;
}
