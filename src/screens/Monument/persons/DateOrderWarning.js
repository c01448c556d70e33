import { Banner } from '../../../components/Banner.js';
import { isDeathBeforeBirth } from '../../../dates/comparePartialDates.js';
import { usePersonFields } from '../../../hooks/usePersonFields.js';

export function DateOrderWarning({ target }) {
  const [dates] = usePersonFields(target, ['birthDate', 'deathDate']);
  if (!isDeathBeforeBirth(dates)) return null;
  return (
    <Banner
      tone="warning"
      title="Death is before birth"
      message="Both dates are saved. Check them against the stone."
    />
  );
}
