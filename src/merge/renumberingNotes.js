// The note in a renumbered monument's remarks is the only record of its former number. It travels
// with the catalog, so any device recognizes the renumbering.
const RENUMBERING_NOTE = /\n?Renumbered from (\d+) to (\d+) on import\./g;

/** Returns the `{ from, to }` numbers of the notes in `remarks`, oldest first. */
export function parseRenumberings(remarks) {
  return [...remarks.matchAll(RENUMBERING_NOTE)].map(([, from, to]) => ({
    from: Number(from),
    to: Number(to),
  }));
}

export function removeRenumberingNotes(remarks) {
  return remarks.replace(RENUMBERING_NOTE, '').trim();
}

/** Appends a note for each `{ from, to }` of `renumberings` that `remarks` lacks. */
export function appendRenumberingNotes(remarks, renumberings) {
  const notes = renumberings
    .map(({ from, to }) => `Renumbered from ${from} to ${to} on import.`)
    .filter((note) => !remarks.includes(note));
  if (notes.length === 0) return remarks;
  return [remarks.trimEnd(), ...notes].filter(Boolean).join('\n');
}

/** Returns the monument's number and the former numbers from which imports alone led to it. */
function listEquivalentNumbers({ number, remarks }) {
  const numbers = new Set([number]);
  for (const { from, to } of parseRenumberings(remarks).reverse()) {
    if (numbers.has(to)) numbers.add(from);
  }
  return numbers;
}

/** Tells whether two versions of a monument have the same number, apart from renumbering. */
export function hasEquivalentNumber(first, second) {
  if (first.number === second.number) return true;
  const firstNumbers = listEquivalentNumbers(first);
  return [...listEquivalentNumbers(second)].some((number) => firstNumbers.has(number));
}
