// The parts of an epitaph, in their usual order. `next` lists the categories that tend to follow;
// completion ranks them first. A category with `endsLine` gets no space after its completion.
export const SNIPPET_CATEGORIES = {
  opening: { title: 'Opening', next: ['praise'], endsLine: true },
  praise: { title: 'Praise', next: ['praise', 'title'] },
  title: { title: 'Titles', next: ['name', 'title'] },
  name: { title: 'Names', next: ['kinship', 'name', 'death'] },
  kinship: { title: 'Family', next: ['title', 'name'] },
  blessing: { title: 'Blessings', next: ['death'], endsLine: true },
  death: { title: 'Death', next: ['day', 'death'] },
  day: { title: 'Days', next: ['day', 'month'] },
  month: { title: 'Months', next: ['year', 'death'] },
  year: { title: 'Year', next: ['closing'], endsLine: true },
  closing: { title: 'Closing', next: ['closing'], endsLine: true },
  community: { title: 'Community', next: [] },
};
