import { useCallback, useState } from 'react';

const NO_CHOICES = new Map();

/** Holds the user's choice for each difference of `plan`. Another plan starts with none. */
export function useChoices(plan) {
  const [state, setState] = useState({ plan, byKey: NO_CHOICES });
  const byKey = state.plan === plan ? state.byKey : NO_CHOICES;
  const differences = plan?.differences ?? [];
  const remainingCount = differences.length - byKey.size;

  const choose = useCallback(
    (key, choice) =>
      setState((current) => ({
        plan,
        byKey: new Map(current.plan === plan ? current.byKey : []).set(key, choice),
      })),
    [plan],
  );

  /** Chooses for the remaining differences or, when none remains, for all of them. */
  function chooseMany(choice) {
    const keptChoices = remainingCount > 0 ? byKey : NO_CHOICES;
    const entries = differences.map(({ key }) => [key, keptChoices.get(key) ?? choice]);
    setState({ plan, byKey: new Map(entries) });
  }

  return { byKey, chosenCount: byKey.size, remainingCount, choose, chooseMany };
}
