import { AppState } from 'react-native';

import { appState } from '@/adapters/appState';

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('the system state %s is the status %s', (systemState, expectedStatus) => {
  AppState.currentState = systemState;

  expect(appState.getStatus()).toBe(expectedStatus);
});

test('a change reaches the listener as a status', () => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [eventName, systemListener] = AppState.addEventListener.mock.lastCall;

  systemListener('extension');

  expect(eventName).toBe('change');
  expect(listener.mock.calls).toEqual([['inactive']]);
});

test('unsubscribing removes the system listener', () => {
  const subscription = { remove: jest.fn() };
  AppState.addEventListener.mockReturnValueOnce(subscription);
  const unsubscribe = appState.subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
