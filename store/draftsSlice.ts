import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Unsent text. `id` is sent with it, so that a retry after a timeout creates nothing twice. */
export interface Draft {
  id: string;
  text: string;
}

export type DraftKey = `${'comment' | 'reply' | 'question'}:${string}`;

const initialState: { byKey: Partial<Record<DraftKey, Draft>> } = { byKey: {} };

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
      const draftText = state.byKey[payload.from]?.text.trimStart() ?? '';
      const isSent = draftText.startsWith(payload.sentText);
      const text = isSent ? draftText.slice(payload.sentText.length).trimStart() : draftText;
      delete state.byKey[payload.from];
      if (text) state.byKey[payload.to] = { id: payload.id, text };
    },
    deleteDraft(state, { payload: key }: PayloadAction<DraftKey>) {
      delete state.byKey[key];
    },
  },
});

export const { deleteDraft, moveUnsentText, saveDraft } = draftsSlice.actions;
