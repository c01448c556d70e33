import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { findSuggestions } from '../../../dates/dateSuggestions.js';
import { useServices } from '../../../hooks/useServices.js';
import { PLACEMENT_LABELS } from '../../../models/enums.js';
import { selectChildren } from '../../../store/monumentSelectors.js';

/** Returns the dates in the monument's epitaph, each with `origin`, such as "lines 4–5". */
export function useEpitaphSuggestions(monumentId) {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  // While the epitaph editor covers this screen, its keystrokes are not parsed.
  const blocks = useSelector(
    (state) => selectChildren(state, monumentId, 'epitaphBlocks'),
    (previous, next) => previous === next || !isFocused,
  );

  return useMemo(() => {
    const lines = blocks.flatMap((block) =>
      block.lines.map((text, index) => ({ text, block, number: index + 1 })),
    );
    const texts = lines.map((line) => line.text);
    return findSuggestions(texts, { today: new Date(clock.now()) }).map((suggestion) => {
      const { firstLineIndex, lastLineIndex } = suggestion.source;
      const origin = describeLines(lines[firstLineIndex], lines[lastLineIndex], blocks.length);
      return { ...suggestion, origin };
    });
  }, [blocks, clock]);
}

function describeLines(first, last, blockCount) {
  const isRange = first !== last && first.block === last.block;
  const range = isRange ? `lines ${first.number}–${last.number}` : `line ${first.number}`;
  const placement = PLACEMENT_LABELS[first.block.placement].toLowerCase();
  return blockCount > 1 ? `${placement}, ${range}` : range;
}
