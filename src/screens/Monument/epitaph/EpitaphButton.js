import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Icon } from '../../../components/Icon.js';
import { Touchable } from '../../../components/Touchable.js';
import { ROUTES } from '../../../navigation/routes.js';
import { touchTargets } from '../../../theme/tokens.js';

/** The header's shortcut to the epitaph editor. The header reserves a fixed size for it. */
export function EpitaphButton({ monumentId }) {
  const navigation = useNavigation();
  return (
    <Touchable
      label="Open epitaph editor"
      onPress={() => navigation.navigate(ROUTES.epitaph, { monumentId })}
      style={styles.button}
    >
      <Icon name="text-box-edit-outline" color="accent" />
      <AppText variant="caption" color="accent" maxFontSizeMultiplier={1}>
        Epitaph
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: touchTargets.minimum,
    minHeight: touchTargets.minimum,
  },
});
