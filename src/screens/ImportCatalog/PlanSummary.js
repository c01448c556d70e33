import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { CountRows } from './CountRows.js';
import { describeRenumberings } from './describeRenumberings.js';

function listRows({ counts, renumberings }) {
  const clashText =
    counts.clashing === 0
      ? 'No number is used twice'
      : `${describeRenumberings(renumberings)}. The remarks keep the old number.`;
  return [
    { icon: 'plus-circle-outline', title: 'New', subtitle: 'Will be added', count: counts.new },
    {
      icon: 'equal',
      title: 'Identical',
      subtitle: 'Already here, nothing to add',
      count: counts.identical,
    },
    {
      icon: 'playlist-plus',
      title: 'With more details',
      subtitle: 'Fills empty fields, adds persons, text and photos',
      count: counts.extended,
    },
    {
      icon: 'not-equal-variant',
      title: 'Differing',
      subtitle: 'You choose which value to keep',
      count: counts.differing,
    },
    { icon: 'pound', title: 'Numbers that clash', subtitle: clashText, count: counts.clashing },
  ];
}

export function PlanSummary({ plan }) {
  return (
    <>
      {!plan.hasChanges && (
        <Banner
          tone="success"
          isAnnounced
          title="Nothing to import"
          message={`All of this work is already in “${plan.localCatalog.name}”.`}
        />
      )}
      <CountRows rows={listRows(plan)} />
      {plan.hasChanges && !plan.isNewCatalog && (
        <AppText variant="helper" color="textMuted">
          Nothing of yours is deleted. What you deleted earlier comes back if the file has it. Your
          main photos and your order of photos, persons and text blocks stay. You can undo the
          import.
        </AppText>
      )}
    </>
  );
}
