import { randomUUID } from 'expo-crypto';
import { useStore } from 'react-redux';

import type { AccountState } from '@/store/accountStore';
import { deleteDraft, type DraftKey, getUnsentText, saveDraft } from '@/store/draftsSlice';

import { useAccountSelector } from './useStores';

export function useDraft(key: DraftKey) {
  const store = useStore<AccountState>();
  const draft = useAccountSelector((state) => state.drafts.byKey[key]);
  const getStoredDraft = () => store.getState().drafts.byKey[key];

  function setText(text: string) {
    const id = getStoredDraft()?.id ?? randomUUID();
    store.dispatch(text ? saveDraft({ key, draft: { id, text } }) : deleteDraft(key));
  }

  /** Gives the text a new id, after the server stored something under the old one. */
  function renewId() {
    const text = getStoredDraft()?.text;
    if (text) store.dispatch(saveDraft({ key, draft: { id: randomUUID(), text } }));
  }

  /** Removes `sentText`, and keeps what the user typed while it was being sent. */
  function removeSentText(sentText: string) {
    setText(getUnsentText(getStoredDraft()?.text ?? '', sentText));
    renewId();
  }

  return { draft, setText, renewId, removeSentText };
}
