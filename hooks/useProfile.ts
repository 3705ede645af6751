import { profileApi } from '@/services/profileApi';
import type { Schemas } from '@/services/types';

import { useAccountSelector } from './useStores';

const selectProfileQuery = profileApi.endpoints.getProfile.select();

/** The current user, workspace and permissions. The tab navigator keeps them current. */
export function useProfile() {
  return useAccountSelector((state) => selectProfileQuery(state).data);
}

export function usePermission(permission: Schemas['Permission']): boolean {
  return useProfile()?.permissions.includes(permission) ?? false;
}
