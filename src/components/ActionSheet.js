import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, touchTargets } from '../theme/tokens.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Sheet } from './Sheet.js';
import { Touchable } from './Touchable.js';

/**
 * A menu of `actions`: `{ title, icon, onPress, isDestructive?, isDisabled? }`. The chosen action
 * runs after the sheet has closed, so it may open another sheet or a system picker.
 */
export function ActionSheet({ isVisible, title, message, actions, onClose }) {
  const chosenActionRef = useRef(null);

  function chooseAction(action) {
    chosenActionRef.current = action;
    onClose();
  }

  function runChosenAction() {
    const action = chosenActionRef.current;
    chosenActionRef.current = null;
    action?.onPress();
  }

  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose} onClosed={runChosenAction}>
      {Boolean(message) && <AppText color="textMuted">{message}</AppText>}
      <View>
        {actions.map((action) => (
          <Touchable
            key={action.title}
            label={action.title}
            isDisabled={action.isDisabled}
            onPress={() => chooseAction(action)}
            style={styles.action}
          >
            <Icon name={action.icon} size={24} color={action.isDestructive ? 'danger' : 'accent'} />
            <AppText
              weight="medium"
              color={action.isDestructive ? 'danger' : 'text'}
              style={styles.title}
            >
              {action.title}
            </AppText>
          </Touchable>
        ))}
      </View>
      <Button title="Cancel" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: touchTargets.primary,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
