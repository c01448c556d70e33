import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { createMarkerPath } from '../../plan/markerShapes.js';
import { getConditionTone, TONES } from '../../theme/themes.js';
import { useTheme } from '../../theme/useTheme.js';

const ICON_SIZE = 16;
const ICON_CENTERS = [{ x: ICON_SIZE / 2, y: ICON_SIZE / 2 }];
const ICON_RADIUS = 6;

export function getConditionColorName(condition) {
  return TONES[getConditionTone(condition)].text;
}

/** One SVG path with the marker of `condition` at each of `centers`. */
export function MarkerPath({ condition, centers, radius }) {
  const { colors } = useTheme();
  if (centers.length === 0) return null;
  const color = colors[getConditionColorName(condition)];
  const { pathData, isHollow } = createMarkerPath(condition, centers, radius);
  if (!isHollow) return <Path d={pathData} fill={color} />;
  return <Path d={pathData} fill={colors.surface} stroke={color} strokeWidth={radius / 3} />;
}

/** The marker of `condition` as a decorative icon. */
export function ConditionMarker({ condition }) {
  return (
    <View aria-hidden>
      <Svg width={ICON_SIZE} height={ICON_SIZE}>
        <MarkerPath condition={condition} centers={ICON_CENTERS} radius={ICON_RADIUS} />
      </Svg>
    </View>
  );
}
