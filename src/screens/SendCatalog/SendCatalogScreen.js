import { useCallback, useState } from 'react';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FormScrollView } from '../../components/FormScrollView.js';
import { ListCard, ListRow } from '../../components/ListRow.js';
import { BottomBar, Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { QueryContent } from '../../components/StateViews.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { TaskProgress } from '../../components/TaskProgress.js';
import { listCatalogSummaries } from '../../database/catalogRepository.js';
import { getExportCounts } from '../../database/exportQueries.js';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.js';
import { useSharedFile } from '../../hooks/useSharedFile.js';
import { formatByteSize, formatCount } from '../../models/formatQuantities.js';
import { sendCatalog } from '../../store/mergeThunks.js';
import { SendOutcome } from './SendOutcome.js';

async function getCatalogSummary(connection, catalogId) {
  const catalog = (await listCatalogSummaries(connection)).find(({ id }) => id === catalogId);
  const { photoBytes } = await getExportCounts(connection, catalogId);
  return { ...catalog, photoBytes };
}

function describePhotos({ photoCount, photoBytes }, includesPhotos) {
  if (photoCount === 0) return 'This catalog has no photos';
  if (!includesPhotos) return 'A small file. The photos can follow later.';
  const sizeText = photoBytes > 0 && formatByteSize(photoBytes);
  return [formatCount(photoCount, 'photo'), sizeText].filter(Boolean).join(' · ');
}

export function SendCatalogScreen({ route }) {
  const { catalogId } = route.params;
  const [includesPhotos, setIncludesPhotos] = useState(true);
  const { task, file, error, reset } = useSharedFile(sendCatalog);
  const query = useDatabaseQuery(
    useCallback((connection) => getCatalogSummary(connection, catalogId), [catalogId]),
  );

  function changeIncludesPhotos(value) {
    setIncludesPhotos(value);
    reset();
  }

  const footer = query.data && (
    <BottomBar>
      {task.isRunning ? (
        <TaskProgress title="Creating the file…" task={task} />
      ) : (
        <Button
          title="Create file"
          variant="primary"
          onPress={() => task.run({ catalogId, includesPhotos })}
        />
      )}
    </BottomBar>
  );

  return (
    <Screen footer={footer}>
      <ScreenHeader title="Send catalog" />
      <QueryContent query={query} errorTitle="The catalog could not be read">
        {(catalog) => (
          <FormScrollView>
            <ListCard>
              <ListRow
                icon="book-open-outline"
                title={catalog.name}
                subtitle={formatCount(catalog.monumentCount, 'monument')}
              />
              <SwitchRow
                title="Include photos"
                subtitle={describePhotos(catalog, includesPhotos)}
                value={includesPhotos && catalog.photoCount > 0}
                isDisabled={task.isRunning || catalog.photoCount === 0}
                onChange={changeIncludesPhotos}
              />
            </ListCard>
            <SendOutcome
              file={file}
              error={error}
              includesPhotos={includesPhotos && catalog.photoCount > 0}
            />
            <Card title="On the other device" icon="tray-arrow-down">
              <AppText color="textMuted">
                Save this file there first. Then open Lapidarium, tap the import arrow at the top of
                the catalogs list and choose the file. It is combined with the work that is already
                there, and nothing is replaced without asking.
              </AppText>
            </Card>
          </FormScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
