import { createContext, useContext, useEffect, useId } from 'react';

/** Provides `report(fieldId, description)`; a null description withdraws the report. */
export const RejectedInputContext = createContext(() => {});

/** Tells the screen, while `description` is not null, that this field holds text that is not stored. */
export function useRejectedInputReport(description) {
  const report = useContext(RejectedInputContext);
  const fieldId = useId();
  useEffect(() => {
    if (description === null) return;
    report(fieldId, description);
    return () => report(fieldId, null);
  }, [report, fieldId, description]);
}
