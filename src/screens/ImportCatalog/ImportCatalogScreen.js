import { useEffect, useState } from 'react';
import { useLongTask } from '../../hooks/useLongTask.js';
import { useServices } from '../../hooks/useServices.js';
import { openImportFile } from '../../merge/openImportFile.js';
import { FileStep } from './FileStep.js';
import { ResultStep } from './ResultStep.js';
import { ReviewStep } from './ReviewStep.js';

/** Leads from the choice of a file through its review to the result. */
export function ImportCatalogScreen({ route }) {
  const services = useServices();
  const [opened, setOpened] = useState(null);
  const [report, setReport] = useState(null);
  const openTask = useLongTask(async (taskOptions, options) => {
    setOpened(await openImportFile(services, options, taskOptions));
  });

  useEffect(() => () => opened?.source.release?.(), [opened]);

  function showReport(importReport) {
    setReport(importReport);
    setOpened(null);
  }

  if (report) return <ResultStep report={report} />;
  if (opened === null) return <FileStep task={openTask} />;
  return (
    <ReviewStep opened={opened} preselectedId={route.params?.catalogId} onImported={showReport} />
  );
}
