import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormScrollView } from '../../components/FormScrollView.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape.js';
import { toOptions } from '../../models/enums.js';
import { spacing } from '../../theme/tokens.js';
import { DateForm } from './DateForm.js';
import { NumeralForm } from './NumeralForm.js';
import { NumeralKeys } from './NumeralKeys.js';

const MODE_OPTIONS = toOptions({ date: 'Date', numeral: 'Numeral' });

export function DateConverterScreen({ route }) {
  const { monumentId, personId } = route.params;
  const [mode, setMode] = useState('date');
  const [dayAndMonth, setDayAndMonth] = useState({ day: null, month: null });
  // The text that the letter keys edit in each mode: the year, or the numeral.
  const [texts, setTexts] = useState({ date: '', numeral: '' });
  const setText = (text) => setTexts({ ...texts, [mode]: text });
  const areKeysBesideForm = useIsPhoneLandscape();
  const modeControl = (
    <SegmentedControl label="Convert" options={MODE_OPTIONS} value={mode} onChange={setMode} />
  );
  const keys = (
    <NumeralKeys text={texts[mode]} isBesideForm={areKeysBesideForm} onChangeText={setText} />
  );

  return (
    <Screen footer={!areKeysBesideForm && keys}>
      <ScreenHeader title="Hebrew date converter" />
      <View style={styles.row}>
        <FormScrollView style={styles.form}>
          {!areKeysBesideForm && modeControl}
          {mode === 'date' ? (
            <DateForm
              target={{ monumentId, id: personId }}
              dayAndMonth={dayAndMonth}
              yearText={texts.date}
              onChangeDayAndMonth={setDayAndMonth}
              onChangeYearText={setText}
            />
          ) : (
            <NumeralForm text={texts.numeral} onChangeText={setText} />
          )}
        </FormScrollView>
        {areKeysBesideForm && (
          <View style={styles.side}>
            {modeControl}
            {keys}
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  form: { flex: 1 },
  side: { flex: 1, gap: spacing.md, paddingTop: spacing.lg, paddingRight: spacing.lg },
});
