import { useEffect, useRef } from 'react';
import { Platform, View } from 'react-native';

export function MockModal({ visible, onDismiss, onRequestClose, children }) {
  const wasVisibleRef = useRef(false);
  useEffect(() => {
    const hasClosed = wasVisibleRef.current && !visible;
    wasVisibleRef.current = visible;
    if (hasClosed && Platform.OS === 'ios') onDismiss?.();
  });
  if (!visible) return null;
  return (
    <View testID="modal" onRequestClose={onRequestClose}>
      {children}
    </View>
  );
}
