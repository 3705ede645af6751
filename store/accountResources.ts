import { shallowEqual } from 'react-redux';

import type { KeyValueStorage } from '@/lib/adapters/storage';
import type { AccountClient } from '@/lib/api/accountClient';
import { toApiError } from '@/lib/api/errors';
import { api } from '@/services/api';
import { type Profile, profileApi } from '@/services/profileApi';

import { createAccountStore } from './accountStore';

const selectProfileQuery = profileApi.endpoints.getProfile.select();

/** What one saved account owns while the app runs: its client, cache and drafts. */
export function createAccountResources(
  accountId: string,
  client: AccountClient,
  privateFiles: KeyValueStorage,
  onProfileChange: (profile: Profile) => void,
) {
  const { store, persistor, restored } = createAccountStore(accountId, client, privateFiles);
  const getProfile = () => selectProfileQuery(store.getState()).data;
  let knownProfile: Profile | undefined;

  function setProfile({ user, workspace, permissions }: Profile) {
    const value = { user, workspace, permissions };
    store.dispatch(
      profileApi.util.upsertQueryEntries([{ endpointName: 'getProfile', arg: undefined, value }]),
    );
  }

  /** Drops every result but the profile. The screens that are open then load theirs again. */
  function resetCache() {
    const profile = getProfile();
    store.dispatch(api.util.resetApiState());
    if (profile) setProfile(profile);
  }

  function handleStoreChange() {
    const previousProfile = knownProfile;
    const profile = getProfile();
    knownProfile = profile;
    if (!profile || profile === previousProfile) return;
    onProfileChange(profile);
    // The cache may hold what the new role cannot see, such as funding data or draft offers.
    if (previousProfile && !shallowEqual(previousProfile.permissions, profile.permissions)) {
      resetCache();
    }
  }

  async function deleteCache() {
    await restored;
    store.dispatch(api.util.resetApiState());
    await persistor.flush();
  }

  async function deleteCacheAndDrafts() {
    await restored;
    persistor.pause();
    // A write that is still queued would create the files again after the purge.
    await persistor.flush();
    await persistor.purge();
    store.dispatch(api.util.resetApiState());
  }

  store.subscribe(handleStoreChange);
  client.http.interceptors.response.use(undefined, (error: unknown) => {
    // The app hides what a role cannot do, so a 403 means that the profile is out of date.
    if (toApiError(error).status === 403) store.dispatch(api.util.invalidateTags(['Profile']));
    throw error;
  });

  return {
    client,
    store,
    persistor,
    restored,
    setProfile,
    resetCache,
    deleteCache,
    deleteCacheAndDrafts,
  };
}

export type AccountResources = ReturnType<typeof createAccountResources>;
