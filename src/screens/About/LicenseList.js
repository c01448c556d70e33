import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { IconButton } from '../../components/IconButton.js';
import { ListCard, ListRow } from '../../components/ListRow.js';
import { Sheet } from '../../components/Sheet.js';
import { LICENSES } from './licenses.js';

export function LicenseList() {
  const [isExpanded, setIsExpanded] = useState(false);
  // The work outlives its sheet, so that a closing sheet keeps its text.
  const [selectedWork, setSelectedWork] = useState(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  function openSheet(work) {
    setSelectedWork(work);
    setIsSheetVisible(true);
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="text-box-outline"
          title="Open-source licences"
          subtitle={`Lapidarium is built on ${LICENSES.length} freely shared works`}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textMuted" />}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded &&
          LICENSES.map((work) => (
            <ListRow
              key={work.name}
              title={work.name}
              subtitle={work.license}
              onPress={() => openSheet(work)}
            />
          ))}
      </ListCard>
      <Sheet isVisible={isSheetVisible} onClose={closeSheet}>
        <View style={styles.header}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {selectedWork?.name}
          </AppText>
          <IconButton icon="close" label="Close licence" onPress={closeSheet} />
        </View>
        <AppText variant="helper" selectable>
          {selectedWork?.text}
        </AppText>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
