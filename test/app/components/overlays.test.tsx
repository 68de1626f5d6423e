import 'react-native-gesture-handler/jestSetup';
import { NavigationContext } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ActionSheet, ConfirmDialog, Sheet } from '../../../src/components/common';

const insets = { top: 47, right: 0, bottom: 34, left: 0 };

function Wrapper({ children }) {
  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}

function Dialog(props) {
  return (
    <ConfirmDialog
      visible
      title="Delete it?"
      confirmLabel="Delete"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
      {...props}
    />
  );
}

function SheetThenDialog() {
  const [isSheetOpen, setIsSheetOpen] = useState(true);
  return (
    <>
      <Sheet visible={isSheetOpen} title="Options" onClose={() => setIsSheetOpen(false)} />
      <Dialog visible={!isSheetOpen} />
    </>
  );
}

function Menu({ onShare }) {
  const [isOpen, setIsOpen] = useState(true);
  const actions = [{ icon: 'share', label: 'Share', onPress: onShare }];
  return (
    <ActionSheet
      visible={isOpen}
      title="Options"
      actions={actions}
      onClose={() => setIsOpen(false)}
    />
  );
}

function listModalLabels() {
  return screen.UNSAFE_queryAllByType(Modal).map(modal => modal.props['aria-label']);
}

/** Advances the clock by a second, and returns each distinct set of presented modals in order. */
function recordPresentations() {
  const presentations = new Set();
  for (let step = 0; step < 50; step++) {
    presentations.add(listModalLabels().join(' + '));
    act(() => jest.advanceTimersByTime(20));
  }
  return [...presentations];
}

beforeEach(() => jest.useFakeTimers());

// An unmounted modal leaves the shared queue on a timer.
afterEach(() => {
  act(() => jest.runOnlyPendingTimers());
});

test('a dialog waits until its sibling sheet has been dismissed', () => {
  render(<SheetThenDialog />, { wrapper: Wrapper });
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(recordPresentations()).toEqual(['Options', '', 'Delete it?']);
});

test('a dialog nested in a sheet is presented on top of it', () => {
  render(
    <Sheet visible title="Options" onClose={jest.fn()}>
      <Dialog />
    </Sheet>,
    { wrapper: Wrapper },
  );
  expect(listModalLabels()).toEqual(['Options', 'Delete it?']);
});

test('a menu action runs once, after the menu has been dismissed', () => {
  const onShare = jest.fn(listModalLabels);
  render(<Menu onShare={onShare} />, { wrapper: Wrapper });
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  recordPresentations();
  expect(onShare).toHaveBeenCalledTimes(1);
  expect(onShare).toHaveReturnedWith([]);
});

test('the back button cancels a dialog', () => {
  const onCancel = jest.fn();
  render(<Dialog onCancel={onCancel} />, { wrapper: Wrapper });
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('the back button does not cancel a busy dialog', () => {
  const onCancel = jest.fn();
  render(<Dialog busy onCancel={onCancel} />, { wrapper: Wrapper });
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onCancel).not.toHaveBeenCalled();
});

test('a dialog is cancelled when another screen covers its own', () => {
  const onCancel = jest.fn();
  const navigation = { addListener: jest.fn() };
  render(
    <NavigationContext value={navigation}>
      <Dialog onCancel={onCancel} />
    </NavigationContext>,
    { wrapper: Wrapper },
  );
  const [, handleBlur] = navigation.addListener.mock.calls.findLast(([type]) => type === 'blur');
  handleBlur();
  expect(onCancel).toHaveBeenCalledTimes(1);
});
