import { render } from '@testing-library/react-native';
import { Pressable, Switch, Text, TextInput, View } from 'react-native';
import { findAccessibilityFaults } from '../../support/findAccessibilityFaults.js';

test.each([
  ['a pressable without a role', <Pressable key="a" aria-label="Save" />, /"Save" has no role/],
  ['a pressable without a label', <Pressable key="b" role="button" />, /has no label/],
  ['a radio without a state', <Pressable key="c" role="radio" aria-label="A" />, /checked state/],
  ['pressable text', <Text key="d" aria-label="More" onPress={() => {}} />, /has no role/],
  ['a text input without a label', <TextInput key="e" />, /has no label/],
  ['a switch without a label', <Switch key="f" />, /has no label/],
])('the checker reports %s', (description, control, expectedFault) => {
  render(<View>{control}</View>);

  expect(findAccessibilityFaults()).toEqual([expect.stringMatching(expectedFault)]);
});
