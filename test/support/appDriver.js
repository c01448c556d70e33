// Drives the real App as a user does. Screen tests run on fake timers: time passes only in
// advanceTime(), which every action here calls to let queries and saves finish.
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../../App.js';
import { ERROR_DELAY_MS } from '../../src/hooks/useDelayedError.js';
import { createFakeServices } from '../fakes/createFakeServices.js';

export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // The effects of that render start queries of their own.
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function launchApp(services = createFakeServices()) {
  render(<App services={services} />);
  await advanceTime();
  return services;
}

/** Kills the app without letting it save, and launches it again on the same device. */
export async function killAndRelaunchApp(services) {
  services.sqlite.disconnect();
  jest.clearAllTimers();
  screen.unmount();
  await advanceTime();
  await launchApp(services);
}

/** Queries the open sheet when there is one, as it covers the screen. */
export function getTopLayer() {
  const modal = screen.queryAllByTestId('modal').at(-1);
  return modal ? within(modal) : screen;
}

export async function press(name, role = 'button') {
  fireEvent.press(getTopLayer().getByRole(role, { name }));
  await advanceTime();
}

export function getInput(label) {
  return getTopLayer().getByLabelText(label);
}

/** Replaces the text of the input at once, as a paste does, and keeps the focus. */
export async function setText(label, text) {
  fireEvent(getInput(label), 'focus');
  fireEvent.changeText(getInput(label), text);
  await advanceTime();
}

/** Replaces the text of the input one character at a time, `intervalMs` apart. */
export async function typeText(label, text, { intervalMs = 0 } = {}) {
  fireEvent(getInput(label), 'focus');
  for (let length = 1; length <= text.length; length += 1) {
    fireEvent.changeText(getInput(label), text.slice(0, length));
    await advanceTime(intervalMs);
  }
}

/** Stops typing for long enough that a field shows its validation message. */
export async function pauseTyping() {
  await advanceTime(ERROR_DELAY_MS);
}

export async function blurInput(label) {
  fireEvent(getInput(label), 'blur');
  await advanceTime();
}

export async function pickOption(label, optionLabel) {
  if (Platform.OS === 'ios') await press(label);
  const picker = screen.root
    .findAll(
      (node) =>
        node.props.options &&
        node.props.onSelect &&
        node.type.name === 'OptionPicker' &&
        (Platform.OS === 'ios' || node.props.prompt === label),
    )
    .at(-1);
  const index = picker.props.options.findIndex((option) => option.label === optionLabel);
  fireEvent(picker.children[0], 'valueChange', String(index));
  await advanceTime();
  if (Platform.OS === 'ios') await press('Done');
}

export async function setAppState(services, isActive) {
  act(() => services.system.setAppState(isActive));
  await advanceTime();
}
