import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SessionGate } from './src/navigation/SessionGate.js';
import { FONT_ASSETS } from './src/theme/fonts.js';
import { createStylesHook } from './src/theme/useTheme.js';

export function App({ services }) {
  const styles = useStyles();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [restartCount, setRestartCount] = useState(0);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        {(areFontsLoaded || fontError !== null) && (
          <SessionGate
            key={restartCount}
            deviceServices={services}
            onRestart={() => setRestartCount(restartCount + 1)}
          />
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createStylesHook((colors) => ({
  // A right-to-left locale would otherwise mirror the layout.
  root: { flex: 1, direction: 'ltr', backgroundColor: colors.background },
}));
