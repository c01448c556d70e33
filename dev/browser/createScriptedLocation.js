import { createFakeLocation } from '../../test/fakes/createFakeLocation.js';
import { offsetPosition } from '../samples/offsetPosition.js';
import { SAMPLE_CATALOGS } from '../samples/sampleCatalogs.js';

const FIX_INTERVAL_MS = 500;
const WALK_RADIUS_M = 6;
const FIXES_PER_LAP = 240;

// A mode's receiver cycles through `accuracies`, in metres.
const MODES = {
  fix: { accuracies: [9, 6, 4, 3] },
  poorFix: { accuracies: [85, 62, 48] },
  noFix: { accuracies: [] },
  denied: { accuracies: [], permission: 'denied' },
  servicesOff: { accuracies: [], isEnabled: false },
  approximate: { accuracies: [2000], permission: 'approximate' },
};

/** The `location` stand-in: a user who walks slowly in a circle beside `origin`. */
export function createScriptedLocation() {
  const location = createFakeLocation();
  let { accuracies } = MODES.fix;
  let { origin } = SAMPLE_CATALOGS.medium;
  let fixCount = 0;

  setInterval(() => {
    if (accuracies.length === 0 || location.getActiveWatchCount() === 0) return;
    const angle = (fixCount / FIXES_PER_LAP) * 2 * Math.PI;
    const position = offsetPosition(origin, {
      eastM: WALK_RADIUS_M * (1 + Math.cos(angle)),
      northM: WALK_RADIUS_M * (1 + Math.sin(angle)),
    });
    location.emitFix({ ...position, accuracyM: accuracies[fixCount % accuracies.length] });
    fixCount += 1;
  }, FIX_INTERVAL_MS);

  return {
    ...location,
    setMode(name) {
      const mode = MODES[name];
      if (!mode) throw new Error(`Location mode ${name} is not one of ${Object.keys(MODES)}`);
      accuracies = mode.accuracies;
      location.setPermission(mode.permission ?? 'granted');
      location.setEnabled(mode.isEnabled ?? true);
    },
    setPosition: (position) => void (origin = position),
  };
}
