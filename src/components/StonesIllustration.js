import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../theme/useTheme.js';

export function StonesIllustration() {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={200} height={144} viewBox="0 0 200 144">
        <Circle cx={100} cy={72} r={70} fill={colors.selection} />
        <G stroke={colors.text} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M24 128V86l20-16 20 16v42z" fill={colors.surfaceMuted} />
          <Path d="M137 128V90a19 19 0 0 1 38 0v38z" fill={colors.surfaceMuted} />
          <Path d="M69 128V56a31 31 0 0 1 62 0v72z" fill={colors.surface} />
          <Path d="M86 72h28M83 86h34M90 100h20M4 128h192" />
        </G>
        <Circle cx={100} cy={50} r={7} fill={colors.primary} />
      </Svg>
    </View>
  );
}
