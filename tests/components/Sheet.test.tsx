import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, ScrollView, Text } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { LockCoverContext } from '@/components/common/Coverable';
import { Sheet } from '@/components/common/Sheet';

const Stack = createNativeStackNavigator();

const buildSheet = (props) => (
  <Sheet isOpen title="Change status" onClose={jest.fn()} {...props}>
    <Text>Reason</Text>
  </Sheet>
);

/** Renders a sheet on one screen, and then opens another screen, as a tapped alert does. */
function navigateFromSheet(props) {
  const navigationRef = createNavigationContainerRef();
  render(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="Deal">{() => buildSheet(props)}</Stack.Screen>
        <Stack.Screen name="Thread">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return act(async () => navigationRef.navigate('Thread'));
}

const pressAndroidBack = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

beforeEach(() => ScrollView.prototype.scrollToEnd.mockClear());

test.each([
  { endsWithInput: true, isVisible: true, expectedScrollCount: 1 },
  { endsWithInput: true, isVisible: false, expectedScrollCount: 0 },
  { endsWithInput: false, isVisible: true, expectedScrollCount: 0 },
])(
  'a resize with endsWithInput $endsWithInput and keyboard $isVisible scrolls to the end $expectedScrollCount times',
  ({ endsWithInput, isVisible, expectedScrollCount }) => {
    useKeyboardState.mockImplementation((selector) => selector({ isVisible }));
    render(buildSheet({ endsWithInput }));

    fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
      nativeEvent: { layout: { height: 200 } },
    });

    expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(expectedScrollCount);
  },
);

test('an open sheet closes when its screen loses focus', async () => {
  const onClose = jest.fn();

  await navigateFromSheet({ onClose });

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a closed sheet ignores the loss of focus', async () => {
  const onClose = jest.fn();

  await navigateFromSheet({ isOpen: false, onClose });

  expect(onClose).not.toHaveBeenCalled();
});

test('Android’s Back closes a sheet', () => {
  const onClose = jest.fn();
  render(buildSheet({ onClose }));

  pressAndroidBack();

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('Android’s Back leaves a sheet open under the lock', () => {
  const onClose = jest.fn();
  render(
    <LockCoverContext value={<Text>Locked</Text>}>{buildSheet({ onClose })}</LockCoverContext>,
  );

  pressAndroidBack();

  expect(onClose).not.toHaveBeenCalled();
});
