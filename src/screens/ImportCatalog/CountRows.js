import { View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { ListCard, ListRow } from '../../components/ListRow.js';
import { formatInteger } from '../../models/formatQuantities.js';

/** A card of `rows`, each `{ icon, title, subtitle, count }`. A row with a count of 0 is muted. */
export function CountRows({ rows }) {
  return (
    <ListCard>
      {rows.map(({ count, ...row }) => (
        <View key={row.title} accessible aria-label={`${row.title}: ${count}. ${row.subtitle}`}>
          <ListRow
            {...row}
            iconColor={count === 0 ? 'textMuted' : 'accent'}
            trailing={
              <AppText variant="heading" color={count === 0 ? 'textMuted' : 'text'}>
                {formatInteger(count)}
              </AppText>
            }
          />
        </View>
      ))}
    </ListCard>
  );
}
