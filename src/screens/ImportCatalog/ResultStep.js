import { useNavigation } from '@react-navigation/native';
import { formatPhotoSubject } from '../../backup/describeBackups.js';
import { listKeptStateFiles } from '../../backup/keptStates.js';
import { Banner } from '../../components/Banner.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { FormScrollView } from '../../components/FormScrollView.js';
import { PhotoProblemBanner } from '../../components/PhotoProblemBanner.js';
import { BottomBar, Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { StatusHeading } from '../../components/StatusHeading.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.js';
import { ROUTES } from '../../navigation/routes.js';
import { CountRows } from './CountRows.js';
import { describeRenumberings } from './describeRenumberings.js';

function listRows({ newCount, updatedCount, photoCount, renumberings }) {
  const rows = [
    {
      icon: 'plus-circle-outline',
      title: 'Monuments added',
      subtitle: 'New in this catalog',
      count: newCount,
    },
    {
      icon: 'playlist-plus',
      title: 'Monuments updated',
      subtitle: 'Details added or replaced from the file',
      count: updatedCount,
    },
    {
      icon: 'image-outline',
      title: 'Photos added',
      subtitle: 'In their original quality',
      count: photoCount,
    },
  ];
  if (renumberings.size === 0) return rows;
  const subtitle = describeRenumberings(renumberings);
  return [...rows, { icon: 'pound', title: 'Renumbered', subtitle, count: renumberings.size }];
}

export function ResultStep({ report }) {
  const navigation = useNavigation();
  const [keptState] = useDatabaseQuery(listKeptStateFiles).data ?? [];
  const { catalog, hasChanges, damagedPhotos, missingPhotoCount } = report;
  const title = hasChanges ? 'Import complete' : 'Nothing was changed';
  useAnnouncement(title);

  const footer = (
    <BottomBar>
      <ButtonRow
        buttons={[
          hasChanges && {
            title: 'Undo import',
            isDisabled: keptState === undefined,
            onPress: () => navigation.replace(ROUTES.restore, { file: keptState }),
          },
          {
            title: 'Open catalog',
            variant: 'primary',
            onPress: () => navigation.popTo(ROUTES.catalogDetail, { catalogId: catalog.id }),
          },
        ]}
      />
    </BottomBar>
  );

  return (
    <Screen footer={footer}>
      <ScreenHeader title="Import catalog" />
      <FormScrollView>
        <StatusHeading
          icon="check"
          tone="success"
          title={title}
          message={
            hasChanges
              ? `The work is now in “${catalog.name}”.`
              : `The catalog “${catalog.name}” stays as it was.`
          }
        />
        <PhotoProblemBanner
          title={`${formatPhotoSubject(damagedPhotos.length)} damaged in the file and could not be imported`}
          photos={damagedPhotos}
        />
        {hasChanges && <CountRows rows={listRows(report)} />}
        {missingPhotoCount > 0 && (
          <Banner
            icon="image-outline"
            title={`${formatPhotoSubject(missingPhotoCount)} not in this file`}
            message="Import the same catalog with photos later, and they will be filled in."
          />
        )}
      </FormScrollView>
    </Screen>
  );
}
