import { screen } from '@testing-library/react-native';

/** Runs the capture phase of React Native's responder system, which fireEvent skips. */
export function isTouchCaptured(buttonName) {
  let element = screen.getByRole('button', { name: buttonName });
  while (element && !element.props.onStartShouldSetResponderCapture?.()) element = element.parent;
  return element !== null;
}
