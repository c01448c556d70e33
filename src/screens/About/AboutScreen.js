import { StyleSheet } from 'react-native';
import packageJson from '../../../package.json';
import { AppText } from '../../components/AppText.js';
import { FormScrollView } from '../../components/FormScrollView.js';
import { ListCard, ListRow } from '../../components/ListRow.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { StatusHeading } from '../../components/StatusHeading.js';
import { LicenseList } from './LicenseList.js';

const PRIVACY_FACTS = [
  {
    icon: 'cellphone-lock',
    title: 'Everything stays on this device',
    subtitle:
      'Catalogs, photos and locations are kept here only. Lapidarium has no account, never uses the internet and collects nothing.',
  },
  {
    icon: 'share-variant-outline',
    title: 'You decide what leaves it',
    subtitle: 'An export or a backup goes only where you share or save it.',
  },
  {
    icon: 'cloud-off-outline',
    title: 'Keep a backup somewhere else',
    subtitle:
      'Your work is left out of iCloud and Google backups. Removing the app deletes it, along with the backups kept in the app.',
  },
];

export function AboutScreen() {
  return (
    <Screen>
      <ScreenHeader title="About" />
      <FormScrollView>
        <StatusHeading title="Lapidarium" message="A field catalog for cemetery monuments">
          <AppText
            variant="helper"
            color="textMuted"
            selectable
            style={styles.version}
          >{`Version ${packageJson.version}`}</AppText>
        </StatusHeading>
        <ListCard>
          {PRIVACY_FACTS.map((fact) => (
            <ListRow key={fact.title} {...fact} />
          ))}
        </ListCard>
        <LicenseList />
      </FormScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
