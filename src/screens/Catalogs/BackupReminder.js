import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { countMonumentsStoredAfter } from '../../database/datasetRepository.js';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.js';
import { formatCount } from '../../models/formatQuantities.js';
import { ROUTES } from '../../navigation/routes.js';
import { selectSettings } from '../../store/settingsSlice.js';

export function BackupReminder() {
  const navigation = useNavigation();
  const lastBackupAt = useSelector((state) => selectSettings(state).lastBackupAt);
  const { data: changedCount, isStale } = useDatabaseQuery(
    useCallback(
      (connection) => countMonumentsStoredAfter(connection, lastBackupAt),
      [lastBackupAt],
    ),
  );
  if (isStale || !changedCount) return null;

  const message =
    lastBackupAt === null
      ? `${formatCount(changedCount, 'monument is', 'monuments are')} not in a backup`
      : `${formatCount(changedCount, 'monument')} changed since the last backup`;
  return (
    <Banner
      tone="warning"
      icon="shield-alert-outline"
      message={message}
      actions={[{ title: 'Back up', onPress: () => navigation.navigate(ROUTES.settings) }]}
    />
  );
}
