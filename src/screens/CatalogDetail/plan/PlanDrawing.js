import { memo } from 'react';
import { Path, Svg, Text } from 'react-native-svg';
import { LABEL_FONT_SIZE } from '../../../plan/layoutPlan.js';
import { CONDITION_VALUES } from '../../../search/monumentFilter.js';
import { getFontStyle } from '../../../theme/fonts.js';
import { useTheme } from '../../../theme/useTheme.js';
import { MarkerPath } from '../ConditionMarker.js';

function createGridPathData({ xOffsets, yOffsets }, { width, height }) {
  const verticalLines = xOffsets.map((x) => `M${Math.round(x)} 0v${height}`);
  const horizontalLines = yOffsets.map((y) => `M0 ${Math.round(y)}h${width}`);
  return [...verticalLines, ...horizontalLines].join('');
}

/** Draws a `layoutPlan` result: the grid, one path for each condition, and the numbers. */
export const PlanDrawing = memo(function PlanDrawing({ layout, size }) {
  const { colors } = useTheme();
  const { markers, markerRadius, labels, grid } = layout;
  return (
    <Svg testID="plan-drawing" width={size.width} height={size.height}>
      <Path d={createGridPathData(grid, size)} stroke={colors.surfaceMuted} strokeWidth={1} />
      {CONDITION_VALUES.map((condition) => (
        <MarkerPath
          key={String(condition)}
          condition={condition}
          centers={markers.filter((marker) => marker.monument.condition === condition)}
          radius={markerRadius}
        />
      ))}
      {labels.map(({ x, y, text }) => (
        <Text
          key={text}
          x={x}
          y={y}
          textAnchor="middle"
          fill={colors.text}
          fontSize={LABEL_FONT_SIZE}
          fontFamily={getFontStyle('bold', false).fontFamily}
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
});
