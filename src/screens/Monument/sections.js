import { EpitaphSection } from './epitaph/EpitaphSection.js';
import { PersonsSection } from './persons/PersonsSection.js';

export const SECTION_COLUMNS = [{}, { persons: PersonsSection, epitaph: EpitaphSection }];
