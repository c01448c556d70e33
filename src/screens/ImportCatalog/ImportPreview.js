import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { Card } from '../../components/Card.js';
import { CardColumns } from '../../components/CardColumns.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { FormScrollView } from '../../components/FormScrollView.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { formatCount } from '../../models/formatQuantities.js';
import { IMPORT_MESSAGES } from './importMessages.js';
import { PlanSummary } from './PlanSummary.js';
import { SelectionCard } from './SelectionCard.js';

const COMPARING_TITLE = 'Comparing with this device…';

/** Warns when the monuments are in another catalog of the device, and none is in the chosen one. */
function SecondCopyBanner({ opened, selection, onChange }) {
  const pairs = opened.relatedPairs.filter(
    (pair) => pair.sourceId === selection.sourceId && pair.sharedCount > 0,
  );
  if (pairs.length === 0 || pairs.some((pair) => pair.targetId === selection.targetId)) return null;
  const [{ targetId, sharedCount }] = pairs;
  const { name } = opened.targets.find(({ id }) => id === targetId);
  return (
    <Banner
      tone="warning"
      title="This makes a second copy"
      message={`Your catalog “${name}” already has ${formatCount(sharedCount, 'monument')} from this file.`}
      actions={[{ title: 'Import there', onPress: () => onChange({ ...selection, targetId }) }]}
    />
  );
}

/** `planning` is the result of `usePlan`, and `onChange` takes a whole or partial selection. */
export function ImportPreview({ planning, ...selectionProps }) {
  const { plan, error, progress } = planning;
  const retry = () => selectionProps.onChange(selectionProps.selection);
  const isLimitError = ['CATALOG_LIMIT', 'DEVICE_LIMIT'].includes(error?.code);
  return (
    <FormScrollView isWide>
      <CardColumns>
        <>
          <SelectionCard
            {...selectionProps}
            newCatalogName={plan?.isNewCatalog ? plan.localCatalog.name : null}
          />
          <SecondCopyBanner {...selectionProps} />
        </>
        <>
          {' '}
          <ErrorBanner
            error={error}
            messages={IMPORT_MESSAGES}
            actions={isLimitError ? [] : [{ title: 'Try again', onPress: retry }]}
          />
          {plan && <PlanSummary plan={plan} />}
          {!plan && !error && (
            <Card>
              <AppText variant="label">{COMPARING_TITLE}</AppText>
              <ProgressBar fraction={progress} label={COMPARING_TITLE} />
            </Card>
          )}
        </>
      </CardColumns>
    </FormScrollView>
  );
}
