import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

// These native controls report their own role.
const INPUT_TYPES = ['TextInput', 'RCTSwitch', 'AndroidSwitch', 'RNCAndroidDialogPicker'];
const CHECKABLE_ROLES = ['radio', 'checkbox'];

const isInput = (node) => INPUT_TYPES.includes(node.type);

// Pressable passes onClick to its host view.
const isPressable = (node) => Boolean(node.props.onClick ?? node.props.onPress);

function getText(node) {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

function listControlFaults(node) {
  const { props } = node;
  const role = props.role ?? props.accessibilityRole;
  const label = (props['aria-label'] ?? props.accessibilityLabel ?? '').trim();
  const isChecked = props['aria-checked'] ?? props.accessibilityState?.checked;
  const faults = [
    !role && !isInput(node) && 'has no role',
    label === '' && 'has no label',
    /\b(undefined|null|NaN)\b/.test(label) && 'has an unset value in its label',
    CHECKABLE_ROLES.includes(role) && isChecked === undefined && 'has no checked state',
  ];
  return faults.filter(Boolean).map((fault) => `${node.type} "${label || getText(node)}" ${fault}`);
}

/**
 * Returns one message for each missing role, label or checked state among the pressables and
 * inputs that a screen reader can reach. Throws when there is no control to check.
 */
export function findAccessibilityFaults() {
  const controls = screen.root.findAll(
    (node) =>
      typeof node.type === 'string' &&
      (isInput(node) || isPressable(node)) &&
      !isHiddenFromAccessibility(node),
  );
  if (controls.length === 0) throw new Error('The rendered tree has no pressable or input');
  return controls.flatMap(listControlFaults);
}
