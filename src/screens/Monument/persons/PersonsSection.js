import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { useServices } from '../../../hooks/useServices.js';
import { PERSON_DEFAULTS } from '../../../models/entities.js';
import { selectChildren } from '../../../store/monumentSelectors.js';
import { childAdded } from '../../../store/monumentsSlice.js';
import { spacing } from '../../../theme/tokens.js';
import { PersonCard } from './PersonCard.js';
import { useEpitaphSuggestions } from './useEpitaphSuggestions.js';

function describeEmptyState(suggestions) {
  return suggestions.some((suggestion) => suggestion.choices.length > 0)
    ? 'The epitaph has a Hebrew date. Add a person to convert it.'
    : 'Add each person that the monument names.';
}

export const PersonsSection = memo(function PersonsSection({ monumentId }) {
  const store = useStore();
  const { ids } = useServices();
  const personIds = useSelector(
    (state) => selectChildren(state, monumentId, 'persons').map((person) => person.id),
    shallowEqual,
  );
  const suggestions = useEpitaphSuggestions(monumentId);
  const [addedPersonId, setAddedPersonId] = useState(null);

  function addPerson() {
    // The second press of a double tap arrives before the first person has rendered.
    if (selectChildren(store.getState(), monumentId, 'persons').length > personIds.length) return;

    const child = { ...PERSON_DEFAULTS, id: ids.createId() };
    setAddedPersonId(child.id);
    store.dispatch(childAdded({ monumentId, collection: 'persons', child }));
  }

  const addButton = <Button title="Add person" icon="account-plus-outline" onPress={addPerson} />;
  if (personIds.length === 0) {
    return (
      <Card title="Persons" icon="account-outline">
        <AppText color="textMuted">{describeEmptyState(suggestions)}</AppText>
        {addButton}
      </Card>
    );
  }

  return (
    <View style={styles.section}>
      {personIds.map((personId, order) => (
        <PersonCard
          key={personId}
          monumentId={monumentId}
          personId={personId}
          order={order}
          personCount={personIds.length}
          isNew={personId === addedPersonId}
          suggestions={suggestions}
        />
      ))}
      {addButton}
    </View>
  );
});

const styles = StyleSheet.create({ section: { gap: spacing.md } });
