export function createFakeScreenPrivacy() {
  let isCurrentlyEnabled = false;
  return {
    isEnabled: () => isCurrentlyEnabled,
    setEnabled: async (isEnabled: boolean) => void (isCurrentlyEnabled = isEnabled),
  };
}
