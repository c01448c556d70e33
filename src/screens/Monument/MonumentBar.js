import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { Button } from '../../components/Button.js';
import { ErrorBanner } from '../../components/ErrorBanner.js';
import { IconButton } from '../../components/IconButton.js';
import { BottomBar } from '../../components/Screen.js';
import { getAdjacentMonumentIds } from '../../database/monumentQueries.js';
import { useAddMonument } from '../../hooks/useAddMonument.js';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.js';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible.js';
import { getPosition } from '../../location/positions.js';
import { advancePlotRef } from '../../models/advancePlotRef.js';
import { ROUTES } from '../../navigation/routes.js';
import { selectMonumentField, selectRecord } from '../../store/monumentSelectors.js';
import { spacing } from '../../theme/tokens.js';

function useAdjacentIds(monumentId, filter) {
  const catalogId = useSelector((state) => selectMonumentField(state, monumentId, 'catalogId'));
  const number = useSelector((state) => selectMonumentField(state, monumentId, 'number'));
  const { data, isStale } = useDatabaseQuery(
    useCallback(
      async (connection) =>
        catalogId && getAdjacentMonumentIds(connection, { catalogId, number, filter }),
      [catalogId, number, filter],
    ),
  );
  return (!isStale && data) || {};
}

/** "Add next" between the arrows. It leaves the room above an open keyboard to the form. */
export function MonumentBar({ monumentId, confirmLeaving }) {
  const navigation = useNavigation();
  const { filter, addedAt } = useRoute().params;
  const store = useStore();
  const addition = useAddMonument();
  const { previousId, nextId } = useAdjacentIds(monumentId, filter);
  const isKeyboardVisible = useIsKeyboardVisible();

  function addNextMonument() {
    const record = selectRecord(store.getState(), monumentId);
    if (!record) return;
    const { id, catalogId, number, plotRef, material, shape } = record.monument;
    // The user may be far from a monument that was opened from the list.
    const previousMonument =
      addedAt === undefined ? null : { id, number, position: getPosition(record.monument) };
    addition.run(catalogId, {
      fields: { plotRef: advancePlotRef(plotRef) },
      params: { filter, previousMonument, suggestions: { material, shape } },
    });
  }

  function renderArrow(icon, label, adjacentId) {
    return (
      <IconButton
        icon={icon}
        label={label}
        isOutlined
        isDisabled={!adjacentId}
        onPress={() =>
          confirmLeaving(() =>
            navigation.navigate(ROUTES.monument, { monumentId: adjacentId, filter }),
          )
        }
      />
    );
  }

  if (isKeyboardVisible) return null;
  const notice = addition.error && (
    <ErrorBanner
      error={addition.error}
      actions={[{ title: 'Dismiss', onPress: addition.clearError }]}
    />
  );
  return (
    <BottomBar notice={notice}>
      <View style={styles.row}>
        {renderArrow('chevron-left', 'Previous monument', previousId)}
        <Button
          title="Add next"
          icon="plus"
          variant="primary"
          isBusy={addition.isRunning}
          onPress={() => confirmLeaving(addNextMonument)}
          style={styles.addButton}
        />
        {renderArrow('chevron-right', 'Next monument', nextId)}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  addButton: { flex: 1 },
});
