import { useRoute } from '@react-navigation/native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { selectMonumentField } from '../../../store/monumentSelectors.js';
import { monumentChanged } from '../../../store/monumentsSlice.js';

/** Offers the `suggestions` that "Add next" passed on, for the fields that are still empty. */
export function PreviousStoneOffer({ monumentId }) {
  const dispatch = useDispatch();
  const { suggestions = {} } = useRoute().params;
  const changes = useSelector(
    (state) =>
      Object.fromEntries(
        Object.entries(suggestions).filter(
          ([field, value]) =>
            value.trim() !== '' && selectMonumentField(state, monumentId, field) === '',
        ),
      ),
    shallowEqual,
  );
  const values = Object.values(changes);
  if (values.length === 0) return null;

  const applySuggestions = () => dispatch(monumentChanged({ monumentId, changes }));
  return (
    <Banner
      tone="accent"
      icon="content-copy"
      title="Previous stone"
      message={values.join(', ')}
      actions={[{ title: 'Use same', onPress: applySuggestions }]}
    />
  );
}
