import { useNavigation, useRoute } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { ROUTES } from '../navigation/routes.js';
import { createMonument } from '../store/monumentThunks.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useServices } from './useServices.js';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * A `useAsyncAction` whose `run(catalogId, { fields, params })` creates a monument with `fields`
 * and opens it with the further route `params`. The `addedAt` param makes the editor start GPS.
 */
export function useAddMonument() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const route = useRoute();
  const { clock } = useServices();

  // The second tap of a double tap can arrive after the first has opened its monument: on the
  // screen that is being covered, or on the new monument's "Add next" at the same position.
  function isSecondTap() {
    const elapsedMs = Math.abs(clock.now() - (route.params?.addedAt ?? 0));
    return !navigation.isFocused() || elapsedMs < DOUBLE_TAP_INTERVAL_MS;
  }

  return useAsyncAction(async (catalogId, { fields, params } = {}) => {
    if (isSecondTap()) return;
    const monumentId = await dispatch(createMonument(catalogId, fields));
    if (!navigation.isFocused()) return;
    navigation.navigate(ROUTES.monument, { ...params, monumentId, addedAt: clock.now() });
  });
}
