import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { Banner } from '../../components/Banner.js';
import { countMonumentsChangedSince } from '../../database/datasetRepository.js';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.js';
import { formatCount } from '../../models/formatQuantities.js';
import { ROUTES } from '../../navigation/routes.js';
import { selectBackedUpVersion } from '../../store/backupVersions.js';

export function BackupReminder() {
  const navigation = useNavigation();
  const backedUpVersion = useSelector(selectBackedUpVersion);
  const { data: changedCount, isStale } = useDatabaseQuery(
    useCallback(
      (connection) => countMonumentsChangedSince(connection, backedUpVersion),
      [backedUpVersion],
    ),
  );
  if (isStale || !changedCount) return null;

  const message =
    backedUpVersion === 0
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
