import { startPreview } from '../../scripts/preview/startPreview.js';

// Playwright passes process.env to its workers and runs the returned function as the teardown.
export default async function globalSetup() {
  const preview = await startPreview();
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
