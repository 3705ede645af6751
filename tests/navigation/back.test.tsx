import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { openTab, pressButton } from '@/tests/support/actions';
import { renderSignedInApp } from '@/tests/support/app';

async function openDeal() {
  await renderSignedInApp();
  fireEvent.press(await screen.findByText('Marlowe Street Bakery'));
  await screen.findByText('Requested');
}

function getTopNativeScreen() {
  return screen.UNSAFE_root.findAll((node) => node.type === 'RNSScreen').at(-1);
}

/** Sends what the platform reports after a swipe from the left edge. */
function swipeFromLeftEdge() {
  if (Platform.OS === 'ios') {
    fireEvent(getTopNativeScreen(), 'dismissed', { nativeEvent: { dismissCount: 1 } });
  } else {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  }
}

test('check 5: the edge swipe leaves Deal detail, and the tab bar stays', async () => {
  await openDeal();
  expect(screen.getByRole('tab', { name: 'Cases' })).toBeVisible();

  swipeFromLeftEdge();

  expect(await screen.findByRole('heading', { name: 'Cases' })).toBeVisible();
  expect(screen.queryByText('Requested', { includeHiddenElements: true })).toBeNull();
  expect(screen.getByRole('tab', { name: 'Cases' })).toBeVisible();
});

if (Platform.OS === 'android') {
  test('Back closes the search of Funding and stays on the tab', async () => {
    await renderSignedInApp();
    await openTab('Funding');
    await pressButton('Search funded deals');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByRole('button', { name: 'Search funded deals' })).toBeVisible();
  });
}
