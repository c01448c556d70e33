import { useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { SAMPLE_CATALOGS } from '../samples/sampleCatalogs.js';
import { OptionGroup } from './OptionGroup.js';

const LOCATION_MODES = {
  fix: 'Good fix',
  poorFix: 'Poor fix',
  noFix: 'No fix',
  denied: 'Denied',
  servicesOff: 'Services off',
  approximate: 'Approximate',
};

// Each key is a control that takes a boolean.
const FAULTS = { denyCamera: 'Deny camera', fillDisk: 'Fill disk', failSaves: 'Fail saves' };

const SAMPLES = Object.fromEntries(
  Object.entries(SAMPLE_CATALOGS).map(([size, { monumentCount }]) => [
    size,
    `${monumentCount} monuments`,
  ]),
);

export function DevMenu({ controls }) {
  const [isOpen, setIsOpen] = useState(false);
  const [locationMode, setLocationMode] = useState('fix');
  const [activeFaults, setActiveFaults] = useState([]);
  const hasStandIns = Boolean(controls.setLocationMode);
  const closeMenu = () => setIsOpen(false);

  function selectLocationMode(mode) {
    controls.setLocationMode(mode);
    setLocationMode(mode);
  }

  function toggleFault(fault) {
    const isActive = !activeFaults.includes(fault);
    controls[fault](isActive);
    setActiveFaults(
      isActive ? [...activeFaults, fault] : activeFaults.filter((other) => other !== fault),
    );
  }

  function loadSample(size) {
    closeMenu();
    controls.loadSampleCatalog(size);
  }

  return (
    <>
      <Pressable
        testID="dev-menu-handle"
        role="button"
        aria-label="Developer menu"
        style={styles.handle}
        onPress={() => setIsOpen(true)}
      >
        <View style={styles.grip} />
      </Pressable>
      <Modal transparent visible={isOpen} onRequestClose={closeMenu}>
        <Pressable aria-label="Close developer menu" style={styles.backdrop} onPress={closeMenu} />
        <ScrollView style={styles.sheet} contentContainerStyle={styles.content}>
          <Text style={styles.title}>Developer menu</Text>
          <OptionGroup title="Load a sample catalog" labels={SAMPLES} onPress={loadSample} />
          {hasStandIns && (
            <>
              <OptionGroup
                title="Location"
                labels={LOCATION_MODES}
                selectedKeys={[locationMode]}
                onPress={selectLocationMode}
              />
              <OptionGroup
                title="Faults"
                labels={FAULTS}
                selectedKeys={activeFaults}
                onPress={toggleFault}
              />
            </>
          )}
        </ScrollView>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  // The handle is no wider than the screens' margin, so it covers no control.
  handle: { position: 'absolute', right: 0, top: '38%', width: 12, height: 72, paddingLeft: 6 },
  grip: { flex: 1, borderTopLeftRadius: 6, borderBottomLeftRadius: 6, backgroundColor: '#8250df' },
  backdrop: { flex: 1, backgroundColor: '#0008' },
  sheet: { flexGrow: 0, backgroundColor: '#24203a' },
  content: { gap: 20, padding: 20, paddingBottom: 48 },
  title: { color: '#fff', fontSize: 20, fontWeight: '700' },
});
