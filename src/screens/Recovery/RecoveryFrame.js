import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FormScrollView } from '../../components/FormScrollView.js';
import { BottomBar } from '../../components/Screen.js';

/** The counterpart of `Screen` outside the navigator and the store. */
export function RecoveryFrame({ notice, actions, children }) {
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.fill}>
      <View style={styles.fill}>
        <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
      </View>
      {actions && <BottomBar notice={notice}>{actions}</BottomBar>}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
});
