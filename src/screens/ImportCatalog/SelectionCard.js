import { useMemo } from 'react';
import { Card } from '../../components/Card.js';
import { Divider, ListRow } from '../../components/ListRow.js';
import { PickListField } from '../../components/PickList.js';
import { formatCount } from '../../models/formatQuantities.js';

const NEW_CATALOG_OPTION = { value: null, label: 'A new catalog' };

const toOption = (catalog) => ({ value: catalog.id, label: catalog.name });

function describeContent({ dataset, photoEntries }, sourceId) {
  const records = dataset.records.filter(({ monument }) => monument.catalogId === sourceId);
  const photoCount = records
    .flatMap((record) => record.photos)
    .filter((photo) => photoEntries.has(photo.fileName)).length;
  const photosText = photoCount === 0 ? 'no photos' : formatCount(photoCount, 'photo');
  return `${formatCount(records.length, 'monument')} · ${photosText}`;
}

/** Shows the opened file, and lets the user choose its catalog and the one that receives it. */
export function SelectionCard({ opened, selection, newCatalogName, onChange }) {
  const { source, targets } = opened;
  const { catalogs } = source.dataset;
  const { sourceId, targetId } = selection;
  const contentText = useMemo(() => describeContent(source, sourceId), [source, sourceId]);
  return (
    <Card>
      {catalogs.length === 1 ? (
        <ListRow icon="book-arrow-down-outline" title={catalogs[0].name} subtitle={contentText} />
      ) : (
        <PickListField
          label="Catalog in the file"
          options={catalogs.map(toOption)}
          value={sourceId}
          helperText={contentText}
          onChange={(value) => onChange({ sourceId: value })}
        />
      )}
      <Divider />
      <PickListField
        label="Import into"
        options={[NEW_CATALOG_OPTION, ...targets.map(toOption)]}
        value={targetId}
        helperText={newCatalogName && `It will be called “${newCatalogName}”.`}
        onChange={(value) => onChange({ sourceId, targetId: value })}
      />
    </Card>
  );
}
