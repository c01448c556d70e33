import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { CardColumns } from '../../components/CardColumns.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { FormScrollView } from '../../components/FormScrollView.js';
import { Icon } from '../../components/Icon.js';
import { ListCard, ListRow } from '../../components/ListRow.js';
import { PickList } from '../../components/PickList.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { listSnippets } from '../../database/snippetRepository.js';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.js';
import { PLACEMENT_LABELS, toOptions } from '../../models/enums.js';
import { ROUTES } from '../../navigation/routes.js';
import { selectSettings, updateSettings } from '../../store/settingsSlice.js';
import { BackupCard } from './backup/BackupCard.js';
import { RecordedByRow } from './RecordedByRow.js';

export function SettingsScreen({ navigation }) {
  const dispatch = useDispatch();
  const { defaultPlacement } = useSelector(selectSettings);
  const snippets = useDatabaseQuery(listSnippets).data;
  const [placementError, setPlacementError] = useState(null);

  function changePlacement(placement) {
    setPlacementError(null);
    dispatch(updateSettings({ defaultPlacement: placement })).catch(setPlacementError);
  }

  return (
    <Screen>
      <ScreenHeader title="Settings and backup" />
      <FormScrollView isWide>
        <CardColumns>
          <BackupCard />
          <>
            <ErrorBanner error={placementError} />
            <ListCard>
              <PickList
                label="Default placement"
                options={toOptions(PLACEMENT_LABELS)}
                value={defaultPlacement}
                onChange={changePlacement}
              >
                <ListRow
                  title="Default placement"
                  value={PLACEMENT_LABELS[defaultPlacement]}
                  trailing={<Icon name="chevron-down" color="textMuted" />}
                />
              </PickList>
              <ListRow
                title="Snippets"
                value={snippets && String(snippets.length)}
                onPress={() => navigation.navigate(ROUTES.snippets)}
              />
              <RecordedByRow />
              <ListRow title="Units" value="cm" />
            </ListCard>
            <ListCard>
              <ListRow title="About Lapidarium" onPress={() => navigation.navigate(ROUTES.about)} />
            </ListCard>
          </>
        </CardColumns>
      </FormScrollView>
    </Screen>
  );
}
