import { Banner } from './Banner.js';
import { getErrorMessage } from './getErrorMessage.js';

/** Shows `error` in the user's words, or nothing when it is null. */
export function ErrorBanner({ error, messages, ...props }) {
  if (!error) return null;
  return <Banner tone="danger" message={getErrorMessage(error, messages)} {...props} />;
}
