import { Pressable, StyleSheet, Text, View } from 'react-native';

export function OptionGroup({ title, labels, selectedKeys = [], onPress }) {
  return (
    <View style={styles.group}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.options}>
        {Object.entries(labels).map(([key, label]) => (
          <Pressable
            key={key}
            role="button"
            aria-selected={selectedKeys.includes(key)}
            style={[styles.option, selectedKeys.includes(key) && styles.selectedOption]}
            onPress={() => onPress(key)}
          >
            <Text style={styles.label}>{label}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  title: { color: '#cfc8ee', fontSize: 14 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: { padding: 14, borderRadius: 8, backgroundColor: '#3a3459' },
  selectedOption: { backgroundColor: '#8250df' },
  label: { color: '#fff', fontSize: 15 },
});
