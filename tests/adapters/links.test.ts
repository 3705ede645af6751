import * as Linking from 'expo-linking';

import { links } from '@/adapters/links';

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
  clearInitialURL: jest.fn(),
  getLinkingURL: jest.fn(),
}));

test('the launch URL and a later URL are each reported and then cleared', () => {
  const listener = jest.fn();
  Linking.getLinkingURL.mockReturnValueOnce('tranche://first');

  links.subscribe(listener);
  Linking.addEventListener.mock.lastCall[1]({ url: 'tranche://second' });

  expect(listener.mock.calls).toEqual([['tranche://first'], ['tranche://second']]);
  expect(Linking.clearInitialURL).toHaveBeenCalledTimes(2);
});
