import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, ScrollView, Text, TextInput } from 'react-native';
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

/** Shrinks the sheet's content to 200 points, around a focused input at 300 to 350 points. */
function shrinkSheet({ isKeyboardVisible }) {
  useKeyboardState.mockImplementation((selector) => selector({ isVisible: isKeyboardVisible }));
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, 300, 280, 50),
  });
  render(buildSheet());
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', {
    nativeEvent: { layout: { height: 200 } },
  });
}

beforeEach(() => {
  ScrollView.prototype.scrollTo.mockClear();
  ScrollView.prototype.scrollToEnd.mockClear();
});

test('the keyboard scrolls the focused input into view', () => {
  shrinkSheet({ isKeyboardVisible: true });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 158, animated: false });
});

test('a resize without the keyboard does not scroll', () => {
  shrinkSheet({ isKeyboardVisible: false });

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test.each([
  { followsEnd: true, expectedScrollCount: 1 },
  { followsEnd: false, expectedScrollCount: 0 },
])(
  'new content with followsEnd $followsEnd scrolls to the end $expectedScrollCount times',
  ({ followsEnd, expectedScrollCount }) => {
    render(buildSheet({ followsEnd }));

    fireEvent(screen.UNSAFE_getByType(ScrollView), 'contentSizeChange', 320, 600);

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
