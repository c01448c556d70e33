import { useNavigation, useRoute } from '@react-navigation/native';
import { Banner } from '../../../components/Banner.js';
import { formatAccuracy, isLowAccuracy } from '../../../location/positions.js';
import { ROUTES } from '../../../navigation/routes.js';

function describeProblem({ number, position }) {
  if (position.lat === null) return `Monument ${number} has no location`;
  if (!isLowAccuracy(position)) return null;
  return `Monument ${number} has low accuracy (${formatAccuracy(position)})`;
}

/**
 * "Add next" ends a running capture before it can report a missing or poor fix. This reports it for
 * the `previousMonument` param, while the user is still beside that stone.
 */
export function PreviousPositionNotice() {
  const navigation = useNavigation();
  const { previousMonument, filter } = useRoute().params;
  const title = previousMonument && describeProblem(previousMonument);
  if (!title) return null;

  function openPreviousMonument() {
    navigation.navigate(ROUTES.monument, { monumentId: previousMonument.id, filter });
  }

  return (
    <Banner
      tone="warning"
      icon="map-marker-alert-outline"
      title={title}
      message="Stand at that stone, open it and tap Recapture."
      actions={[{ title: 'Open it', onPress: openPreviousMonument }]}
    />
  );
}
