// Options for createSampleCatalog. The cemeteries and everyone in them are invented.
export const SAMPLE_CATALOGS = {
  small: {
    seed: 1,
    monumentCount: 5,
    name: 'Riverside',
    locationText: 'Pinsk, Belarus',
    defaultScript: 'cyrillic',
    origin: { lat: 52.1153, lon: 26.0951 },
  },
  medium: {
    seed: 2,
    monumentCount: 214,
    name: 'Old Hill',
    locationText: 'Brody, Ukraine',
    defaultScript: 'hebrew',
    origin: { lat: 50.0985, lon: 25.1412 },
  },
  large: {
    seed: 3,
    monumentCount: 5000,
    name: 'Jüdischer Friedhof an der Alten Weinbergstraße, nördlicher Teil',
    locationText: 'Oberlindenbach an der Bergstraße, Hesse, Germany',
    defaultScript: 'hebrew',
    origin: { lat: 49.7401, lon: 8.6052 },
  },
};
