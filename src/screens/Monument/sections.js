import { EpitaphSection } from './epitaph/EpitaphSection.js';
import { IdentitySection } from './IdentitySection.js';
import { LocationSection } from './location/LocationSection.js';
import { PersonsSection } from './persons/PersonsSection.js';
import { PhotosSection } from './photos/PhotosSection.js';
import { PhysicalSection } from './physical/PhysicalSection.js';
import { RemarksSection } from './RemarksSection.js';

// The editor's sections in order, each called with `{ monumentId }`. A tablet shows the two
// columns side by side, and a phone one below the other.
export const SECTION_COLUMNS = [
  {
    identity: IdentitySection,
    photos: PhotosSection,
    location: LocationSection,
    physical: PhysicalSection,
  },
  {
    persons: PersonsSection,
    epitaph: EpitaphSection,
    remarks: RemarksSection,
  },
];
