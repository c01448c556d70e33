import { useRef } from 'react';
import { Screen } from '../../components/Screen.js';
import { QueryContent } from '../../components/StateViews.js';
import { useOpenMonument } from '../../hooks/useOpenMonument.js';
import { useWarmLocation } from '../../hooks/useWarmLocation.js';
import { MonumentBar } from './MonumentBar.js';
import { MonumentForm } from './MonumentForm.js';
import { MonumentHeader } from './MonumentHeader.js';
import { RejectedInputGuard } from './RejectedInputGuard.js';

export function MonumentScreen({ route }) {
  const { monumentId } = route.params;
  const opening = useOpenMonument(monumentId);
  const guardRef = useRef(null);
  const confirmLeaving = (leave) => guardRef.current.confirmLeaving(leave);
  useWarmLocation();

  return (
    <Screen
      footer={
        !opening.error && <MonumentBar monumentId={monumentId} confirmLeaving={confirmLeaving} />
      }
    >
      <MonumentHeader monumentId={monumentId} />
      <RejectedInputGuard monumentId={monumentId} guardRef={guardRef}>
        <QueryContent query={opening} errorTitle="This monument could not be opened">
          {() => <MonumentForm key={monumentId} monumentId={monumentId} />}
        </QueryContent>
      </RejectedInputGuard>
    </Screen>
  );
}
