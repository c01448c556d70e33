import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Badge } from '../../../components/Badge.js';
import { LINE_ROW_STYLES, LINE_TEXT_STYLES, LineNumber } from '../../../components/LineNumber.js';
import { Touchable } from '../../../components/Touchable.js';
import {
  addDirectionMark,
  getLineDirection,
  getScriptDirection,
} from '../../../epitaph/direction.js';
import { PLACEMENT_LABELS } from '../../../models/enums.js';
import { spacing } from '../../../theme/tokens.js';

const LINE_METRICS = { fontSize: 19, lineHeight: 31 };

function LinePreview({ line, lineIndex, script }) {
  const direction = getLineDirection(line, script);
  return (
    <View style={LINE_ROW_STYLES[getScriptDirection(script)]}>
      <LineNumber lineIndex={lineIndex} lineHeight={LINE_METRICS.lineHeight} />
      <AppText variant="transcription" style={[LINE_METRICS, LINE_TEXT_STYLES[direction]]}>
        {addDirectionMark(line, direction)}
      </AppText>
    </View>
  );
}

function describeBlock({ placement, positionNote, lines, translation }) {
  const numberedLines = lines.map((line, lineIndex) => `${lineIndex + 1}: ${line}`);
  return [PLACEMENT_LABELS[placement], positionNote, ...numberedLines, translation]
    .filter(Boolean)
    .join('. ');
}

export function BlockPreview({ block, onPress }) {
  return (
    <Touchable
      label={describeBlock(block)}
      accessibilityHint="Opens the epitaph editor"
      onPress={onPress}
      style={styles.block}
    >
      <View style={styles.heading}>
        <Badge text={PLACEMENT_LABELS[block.placement]} />
        {block.positionNote !== '' && (
          <AppText variant="helper" color="textMuted">
            {block.positionNote}
          </AppText>
        )}
      </View>
      <View>
        {block.lines.map((line, lineIndex) => (
          <LinePreview key={lineIndex} line={line} lineIndex={lineIndex} script={block.script} />
        ))}
      </View>
      {block.translation !== '' && (
        <AppText variant="helper" color="textMuted" numberOfLines={3}>
          {block.translation}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
