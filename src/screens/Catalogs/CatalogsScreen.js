import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button.js';
import { FormScrollView } from '../../components/FormScrollView.js';
import { IconButton } from '../../components/IconButton.js';
import { BottomBar, Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { EmptyState, QueryContent } from '../../components/StateViews.js';
import { listCatalogSummaries } from '../../database/catalogRepository.js';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.js';
import { useHasTwoColumns } from '../../hooks/useHasTwoColumns.js';
import { ROUTES } from '../../navigation/routes.js';
import { spacing } from '../../theme/tokens.js';
import { BackupReminder } from './BackupReminder.js';
import { CatalogCard } from './CatalogCard.js';
import { CatalogSheets } from './CatalogSheets.js';

export function CatalogsScreen({ navigation }) {
  const catalogsQuery = useDatabaseQuery(listCatalogSummaries);
  const hasTwoColumns = useHasTwoColumns();
  // The catalog outlives its sheet, so that a closing sheet keeps its text.
  const [selectedCatalog, setSelectedCatalog] = useState(null);
  const [openSheet, setOpenSheet] = useState(null);

  function openMenu(catalog) {
    setSelectedCatalog(catalog);
    setOpenSheet('menu');
  }

  function renderCatalogs(catalogs) {
    if (catalogs.length === 0) {
      return (
        <EmptyState
          title="No catalogs yet"
          message="Make one catalog for each cemetery. Everything works offline and stays on this device."
          action={{
            title: 'Restore from backup',
            variant: 'text',
            onPress: () => navigation.navigate(ROUTES.restore),
          }}
        />
      );
    }
    return (
      <FormScrollView isWide>
        <BackupReminder />
        <View style={styles.grid}>
          {catalogs.map((catalog) => (
            <View key={catalog.id} style={[styles.cell, hasTwoColumns && styles.halfCell]}>
              <CatalogCard
                catalog={catalog}
                onOpen={() => navigation.navigate(ROUTES.catalogDetail, { catalogId: catalog.id })}
                onOpenMenu={() => openMenu(catalog)}
              />
            </View>
          ))}
        </View>
      </FormScrollView>
    );
  }

  return (
    <Screen
      footer={
        <BottomBar>
          <Button
            title="New catalog"
            icon="plus"
            variant="primary"
            onPress={() => navigation.navigate(ROUTES.catalogForm)}
          />
        </BottomBar>
      }
    >
      <ScreenHeader title="Catalogs" isLarge>
        <IconButton
          icon="tray-arrow-down"
          label="Import catalog"
          onPress={() => navigation.navigate(ROUTES.importCatalog)}
        />
        <IconButton
          icon="cog-outline"
          label="Settings and backup"
          onPress={() => navigation.navigate(ROUTES.settings)}
        />
      </ScreenHeader>
      <QueryContent query={catalogsQuery} errorTitle="The catalogs could not be read">
        {renderCatalogs}
      </QueryContent>
      {selectedCatalog && (
        <CatalogSheets catalog={selectedCatalog} openSheet={openSheet} onOpenSheet={setOpenSheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { width: '100%', padding: spacing.md / 2 },
  halfCell: { width: '50%' },
});
