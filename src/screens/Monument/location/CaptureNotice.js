import { Banner } from '../../../components/Banner.js';
import { useServices } from '../../../hooks/useServices.js';
import { formatAccuracy, isLowAccuracy } from '../../../location/positions.js';

/** Explains why a capture gave no position or a poor one, or renders nothing. */
export function CaptureNotice({ capture, position, onEnterManually }) {
  const { system } = useServices();
  const settingsAction = { title: 'Open settings', onPress: system.openSettings };
  const manualAction = { title: 'Enter location', onPress: onEnterManually };

  if (capture.status === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="map-marker-off-outline"
        title="Location is not allowed"
        message="Allow it in settings and tap Recapture, or enter the location manually."
        actions={[settingsAction, manualAction]}
      />
    );
  }
  if (capture.status === 'servicesOff') {
    return (
      <Banner
        tone="warning"
        icon="map-marker-off-outline"
        title="Location is turned off"
        message="Turn it on in this device’s settings and tap Recapture, or enter the location manually."
      />
    );
  }
  if (capture.isApproximate) {
    return (
      <Banner
        tone="warning"
        title="Only approximate location is allowed"
        message="It can be kilometres off. Allow precise location in settings and tap Recapture."
        actions={[settingsAction]}
      />
    );
  }
  if (capture.status === 'noFix') {
    const keptText = position.lat === null ? '' : 'The earlier location is kept. ';
    return (
      <Banner
        tone="warning"
        title="No GPS signal"
        message={`${keptText}Move under open sky and tap Recapture, or enter the location manually.`}
      />
    );
  }
  if (capture.status !== 'searching' && isLowAccuracy(position)) {
    return (
      <Banner
        tone="warning"
        title={`Low accuracy (${formatAccuracy(position)})`}
        message="Stand at the stone, clear of trees and walls, and tap Recapture."
      />
    );
  }
  return null;
}
