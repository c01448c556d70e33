import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { ActionSheet } from '../../components/ActionSheet.js';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { TextField } from '../../components/TextField.js';
import { matchesCatalogName, parseCatalogName } from '../../models/catalogName.js';
import { formatCount } from '../../models/formatQuantities.js';
import { ROUTES } from '../../navigation/routes.js';
import { removeCatalog, updateCatalog } from '../../store/catalogThunks.js';

/** The menu of a catalog and the sheets it leads to. `openSheet` is 'menu', 'rename', 'delete' or null. */
export function CatalogSheets({ catalog, openSheet, onOpenSheet }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [typedName, setTypedName] = useState('');
  const parsedName = parseCatalogName(typedName);
  const closeSheet = () => onOpenSheet(null);

  function openNameSheet(sheet, initialText) {
    setTypedName(initialText);
    onOpenSheet(sheet);
  }

  const actions = [
    {
      title: 'Rename',
      icon: 'pencil-outline',
      onPress: () => openNameSheet('rename', catalog.name),
    },
    {
      title: 'Send catalog',
      icon: 'send-outline',
      onPress: () => navigation.navigate(ROUTES.sendCatalog, { catalogId: catalog.id }),
    },
    {
      title: 'Import into this catalog',
      icon: 'tray-arrow-down',
      onPress: () => navigation.navigate(ROUTES.importCatalog, { catalogId: catalog.id }),
    },
    {
      title: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => openNameSheet('delete', ''),
    },
  ];

  const monumentsText = formatCount(catalog.monumentCount, 'monument');
  const photosText = formatCount(catalog.photoCount, 'photo');

  return (
    <>
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={catalog.name}
        actions={actions}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={openSheet === 'rename'}
        title="Rename catalog"
        confirmTitle="Save"
        isDestructive={false}
        isConfirmDisabled={parsedName.error !== undefined}
        onConfirm={() => dispatch(updateCatalog(catalog.id, { name: parsedName.value }))}
        onClose={closeSheet}
      >
        <TextField
          label="Name"
          value={typedName}
          error={openSheet === 'rename' ? parsedName.error : undefined}
          onChangeText={setTypedName}
          autoCapitalize="words"
        />
      </ConfirmSheet>
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        title={`Delete “${catalog.name}”?`}
        message={`Its ${monumentsText} and ${photosText} will be deleted from this device.`}
        confirmTitle="Delete catalog"
        isConfirmDisabled={!matchesCatalogName(typedName, catalog.name)}
        onConfirm={() => dispatch(removeCatalog(catalog.id))}
        onClose={closeSheet}
      >
        <TextField
          label="Type the catalog name to confirm"
          value={typedName}
          onChangeText={setTypedName}
        />
      </ConfirmSheet>
    </>
  );
}
