import { act, fireEvent, screen } from '@testing-library/react-native';

/** `fireEventAsync` would also await the handler's own promise, and do so outside `act`. */
async function pressByRole(role, name) {
  const element = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(element));
}

export const pressButton = (name) => pressByRole('button', name);

/** Opens a tab of the tab bar or a segment. */
export const openTab = (label) => pressByRole('tab', new RegExp(`^${label}(,|$)`));

export async function selectMenuItem(name) {
  await pressButton('Profile menu');
  await pressButton(name);
}
