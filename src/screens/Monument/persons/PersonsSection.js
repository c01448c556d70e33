import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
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

// A second press this soon is a double tap, not a second person.
const DOUBLE_TAP_INTERVAL_MS = 400;

function describeEmptyState(suggestions) {
  return suggestions.some((suggestion) => suggestion.choices.length > 0)
    ? 'The epitaph has a Hebrew date. Add a person to convert it.'
    : 'Add each person that the monument names.';
}

export const PersonsSection = memo(function PersonsSection({ monumentId }) {
  const dispatch = useDispatch();
  const { ids, clock } = useServices();
  const personIds = useSelector(
    (state) => selectChildren(state, monumentId, 'persons').map((person) => person.id),
    shallowEqual,
  );
  const suggestions = useEpitaphSuggestions(monumentId);
  const [addedPerson, setAddedPerson] = useState(null);

  function addPerson() {
    const addedAt = clock.now();
    const isDoubleTap = addedPerson && addedAt - addedPerson.addedAt < DOUBLE_TAP_INTERVAL_MS;
    if (isDoubleTap) return;

    const child = { ...PERSON_DEFAULTS, id: ids.createId() };
    setAddedPerson({ id: child.id, addedAt });
    dispatch(childAdded({ monumentId, collection: 'persons', child }));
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
          isNew={personId === addedPerson?.id}
          suggestions={suggestions}
        />
      ))}
      {addButton}
    </View>
  );
});

const styles = StyleSheet.create({ section: { gap: spacing.md } });
