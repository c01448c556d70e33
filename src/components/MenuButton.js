import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/tokens.js';
import { ActionSheet } from './ActionSheet.js';
import { IconButton } from './IconButton.js';

/** A "⋮" button that opens an `ActionSheet`. `isInset` keeps it from enlarging a card's header. */
export function MenuButton({ label, title, actions, isInset = false }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={label}
        color={isInset ? 'textMuted' : 'text'}
        style={isInset && styles.inset}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        title={title}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  inset: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
