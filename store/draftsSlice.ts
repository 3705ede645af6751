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
    deleteDraft(state, { payload: key }: PayloadAction<DraftKey>) {
      delete state.byKey[key];
    },
  },
});

export const { deleteDraft, saveDraft } = draftsSlice.actions;
