import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../components/IconButton.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { formatCount } from '../../models/formatQuantities.js';
import { ROUTES } from '../../navigation/routes.js';

/** `monumentCount` is undefined while it loads. */
export function CatalogHeader({ catalogId, name, monumentCount }) {
  const navigation = useNavigation();
  const openRoute = (routeName) => () => navigation.navigate(routeName, { catalogId });
  // A blank subtitle keeps its line, so that the title does not move when the count arrives.
  const subtitle = monumentCount === undefined ? ' ' : formatCount(monumentCount, 'monument');
  const actions = [
    { title: 'Export to Excel', icon: 'tray-arrow-up', onPress: openRoute(ROUTES.export) },
    { title: 'Send catalog', icon: 'send-outline', onPress: openRoute(ROUTES.sendCatalog) },
    {
      title: 'Import into this catalog',
      icon: 'tray-arrow-down',
      onPress: openRoute(ROUTES.importCatalog),
    },
  ];
  return (
    <ScreenHeader
      title={name}
      subtitle={subtitle}
      menu={{ label: 'Catalog options', title: name, actions }}
    >
      <IconButton
        icon="pencil-outline"
        label="Edit catalog"
        onPress={openRoute(ROUTES.catalogForm)}
      />
    </ScreenHeader>
  );
}
