import { useCallback, useState } from 'react';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { CardColumns } from '../../components/CardColumns.js';
import { FormScrollView } from '../../components/FormScrollView.js';
import { LockableView } from '../../components/LockableView.js';
import { BottomBar, Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { QueryContent } from '../../components/StateViews.js';
import { TaskProgress } from '../../components/TaskProgress.js';
import { listCatalogs } from '../../database/catalogRepository.js';
import { getExportCounts } from '../../database/exportQueries.js';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.js';
import { useSharedFile } from '../../hooks/useSharedFile.js';
import { createExport } from '../../store/exportThunks.js';
import { ExportOutcome } from './ExportOutcome.js';
import { FormatList } from './FormatList.js';
import { FORMAT_OPTIONS } from './formatOptions.js';
import { OptionsCard } from './OptionsCard.js';

const DEFAULT_OPTIONS = { format: 'excel', rowMode: 'monument', hasPhotoNames: true };

export function ExportScreen({ route }) {
  const [options, setOptions] = useState({ ...DEFAULT_OPTIONS, catalogId: route.params.catalogId });
  const changeOptions = (changes) => setOptions((current) => ({ ...current, ...changes }));
  const { task, file, error } = useSharedFile(createExport);
  const query = useDatabaseQuery(
    useCallback(
      async (connection) => ({
        catalogs: await listCatalogs(connection),
        counts: await getExportCounts(connection, options.catalogId),
      }),
      [options.catalogId],
    ),
  );
  const notice = query.data && FORMAT_OPTIONS[options.format].getNotice(query.data.counts);

  const footer = query.data && (
    <BottomBar notice={notice && <Banner isAnnounced message={notice.message} />}>
      {task.isRunning ? (
        <TaskProgress title="Creating the file…" task={task} />
      ) : (
        <Button
          title="Create file"
          variant="primary"
          isDisabled={notice?.isBlocking}
          onPress={() => task.run(options)}
        />
      )}
    </BottomBar>
  );

  return (
    <Screen footer={footer}>
      <ScreenHeader title="Export" />
      <QueryContent query={query} errorTitle="The catalog could not be read">
        {({ catalogs, counts }) => (
          <LockableView isLocked={task.isRunning}>
            <FormScrollView>
              <CardColumns>
                <OptionsCard
                  catalogs={catalogs}
                  counts={counts}
                  options={options}
                  onChange={changeOptions}
                />
                <FormatList
                  value={options.format}
                  counts={counts}
                  onChange={(format) => changeOptions({ format })}
                />
              </CardColumns>
              {(file || error) && <ExportOutcome file={file} error={error} />}
            </FormScrollView>
          </LockableView>
        )}
      </QueryContent>
    </Screen>
  );
}
