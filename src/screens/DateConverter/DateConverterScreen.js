import { useState } from 'react';
import { FormScrollView } from '../../components/FormScrollView.js';
import { Screen } from '../../components/Screen.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { toOptions } from '../../models/enums.js';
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

  return (
    <Screen footer={<NumeralKeys text={texts[mode]} onChangeText={setText} />}>
      <ScreenHeader title="Hebrew date converter" />
      <FormScrollView>
        <SegmentedControl label="Convert" options={MODE_OPTIONS} value={mode} onChange={setMode} />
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
    </Screen>
  );
}
