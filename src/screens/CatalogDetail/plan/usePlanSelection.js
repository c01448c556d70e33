import { useMemo, useState } from 'react';

/**
 * Holds a group of monuments, such as those under one tap, of which `point` is the current one, or
 * undefined. The group is kept by number, so that it outlives a reload of `points`.
 */
export function usePlanSelection(points) {
  const [group, setGroup] = useState({ numbers: [], description: '' });
  const [stepCount, setStepCount] = useState(0);

  const groupPoints = useMemo(() => {
    if (group.numbers.length === 0) return [];
    const pointsByNumber = new Map(points.map((point) => [point.monument.number, point]));
    return group.numbers.flatMap((number) => pointsByNumber.get(number) ?? []);
  }, [points, group]);

  const count = groupPoints.length;
  const getIndex = (steps) => ((steps % count) + count) % count;

  return {
    point: groupPoints[getIndex(stepCount)],
    index: getIndex(stepCount),
    count,
    description: group.description,

    selectGroup(selectedPoints, description) {
      setGroup({ numbers: selectedPoints.map((point) => point.monument.number), description });
      setStepCount(0);
    },

    /** Moves by `step` through the group, wrapping around, and returns the new point. */
    stepSelection(step) {
      setStepCount(stepCount + step);
      return groupPoints[getIndex(stepCount + step)];
    },
  };
}
