import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { useServices } from '../../../hooks/useServices.js';
import { getOutlierDistanceM } from '../../../location/getOutlierDistanceM.js';
import { formatDistance } from '../../../plan/describePlan.js';
import { selectMonumentField } from '../../../store/monumentSelectors.js';

// `useDatabaseQuery` would scan the catalog again after every autosave.
function useOutlierDistanceM(monumentId, position) {
  const { database } = useServices();
  const catalogId = useSelector((state) => selectMonumentField(state, monumentId, 'catalogId'));
  const [distanceM, setDistanceM] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    const monument = { id: monumentId, catalogId, ...position };
    database
      .read((connection) => getOutlierDistanceM(connection, monument))
      .catch(() => null)
      .then((result) => isCurrent && setDistanceM(result));
    return () => {
      isCurrent = false;
    };
  }, [database, monumentId, catalogId, position]);

  return distanceM;
}

/** Points out a `position` far from the catalog's other monuments, or renders nothing. */
export function OutlierNotice({ monumentId, position, onClear }) {
  const distanceM = useOutlierDistanceM(monumentId, position);
  const [isAccepted, setIsAccepted] = useState(false);
  if (distanceM === null || isAccepted) return null;
  return (
    <Banner
      tone="warning"
      icon="map-marker-question-outline"
      title={`${formatDistance(distanceM)} from the other monuments`}
      message="If this is not where the stone stands, clear the location."
      actions={[
        { title: 'Keep', onPress: () => setIsAccepted(true) },
        { title: 'Clear it', onPress: onClear },
      ]}
    />
  );
}
