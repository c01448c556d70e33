import { useCallback, useState } from 'react';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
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

const RECEIVING_STEPS = [
  {
    icon: 'folder-download-outline',
    title: 'Save the file there',
    subtitle: 'Send it by cable, memory card or any sharing app',
  },
  {
    icon: 'tray-arrow-down',
    title: 'Import it in Lapidarium',
    subtitle: 'Tap the down arrow at the top of “Catalogs” and choose the file',
  },
  {
    icon: 'call-merge',
    title: 'The work is combined',
    subtitle: 'Nothing is replaced without asking',
  },
];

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
            <AppText role="heading" variant="bodyStrong">
              On the other device
            </AppText>
            <ListCard>
              {RECEIVING_STEPS.map((step) => (
                <ListRow key={step.title} {...step} />
              ))}
            </ListCard>
          </FormScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
