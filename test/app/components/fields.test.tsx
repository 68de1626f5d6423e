import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { Page, TextField } from '../../../src/components/common';

const VIEWPORT_HEIGHT = 300;

/** Returns the `scrollTo` mock after the keyboard has opened for a field with this frame. */
function openKeyboardForField({ top, height }) {
  render(
    <Page>
      <TextField label="Bio" value="" multiline />
    </Page>,
  );
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  // React Native's Jest mocks neither set `innerViewRef` nor measure.
  scrollView.props.innerViewRef.current = {};
  View.prototype.measureLayout.mockImplementation((_ancestor, onSuccess) =>
    onSuccess(0, top, 350, height),
  );

  fireEvent(screen.getByLabelText('Bio'), 'focus');
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  return scrollView.instance.scrollTo;
}

test('a field that the keyboard would cover is scrolled into view', () => {
  expect(openKeyboardForField({ top: 400, height: 120 })).toHaveBeenCalledWith({ y: 260 });
});

test('a field that stays visible above the keyboard does not move', () => {
  expect(openKeyboardForField({ top: 50, height: 120 })).not.toHaveBeenCalled();
});

test('a field that is taller than the remaining space shows its top', () => {
  expect(openKeyboardForField({ top: 400, height: 500 })).toHaveBeenCalledWith({ y: 400 });
});

test('VoiceOver announces an error when it appears', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  render(<TextField label="Title" value="" />);
  screen.rerender(<TextField label="Title" value="" error="Enter a title" />);

  expect(announce.mock.calls).toEqual([['Enter a title', { queue: true }]]);
});
