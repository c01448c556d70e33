import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { DiscardGuard } from '../../components/DiscardGuard.js';
import { RejectedInputContext } from '../../hooks/useRejectedInputReport.js';
import { selectRecord } from '../../store/monumentSelectors.js';

/**
 * Asks before the user leaves a monument whose `children` hold invalid text, which may have
 * scrolled out of view. `guardRef` receives the handle of `DiscardGuard`.
 */
export function RejectedInputGuard({ monumentId, guardRef, children }) {
  const isDeleted = useSelector((state) => selectRecord(state, monumentId) === undefined);
  const [descriptionsById, setDescriptionsById] = useState({});
  const report = useCallback(
    (fieldId, description) =>
      setDescriptionsById((current) => ({ ...current, [fieldId]: description })),
    [],
  );
  const descriptions = Object.values(descriptionsById).filter(Boolean);

  return (
    <RejectedInputContext value={report}>
      {children}
      <DiscardGuard
        ref={guardRef}
        isActive={descriptions.length > 0 && !isDeleted}
        title="Leave without correcting?"
        message={['This was not accepted and will be lost:', ...descriptions].join('\n')}
        confirmTitle="Leave"
        cancelTitle="Correct it"
      />
    </RejectedInputContext>
  );
}
