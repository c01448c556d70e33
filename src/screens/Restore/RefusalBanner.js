import { ScrollView, useWindowDimensions } from 'react-native';
import { REFUSAL_MESSAGES } from '../../backup/refusalMessages.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';

/** For a bottom bar. It scrolls, so that large text cannot push the buttons off the screen. */
export function RefusalBanner({ error }) {
  const { height } = useWindowDimensions();
  if (!error) return null;
  return (
    <ScrollView style={{ maxHeight: height / 3 }}>
      <ErrorBanner error={error} messages={REFUSAL_MESSAGES} />
    </ScrollView>
  );
}
