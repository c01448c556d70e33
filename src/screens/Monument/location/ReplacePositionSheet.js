import { ConfirmSheet } from '../../../components/ConfirmSheet.js';

const WORDING = {
  recapture: {
    title: 'Replace the location?',
    message: 'The recorded location gives way to where you stand now. Do this only at the stone.',
    confirmTitle: 'Replace location',
    isDestructive: false,
  },
  clear: {
    title: 'Clear the location?',
    message: 'To record it again, you have to stand at the stone.',
    confirmTitle: 'Clear location',
  },
};

/** `action` is 'recapture' or 'clear'. */
export function ReplacePositionSheet({ action, ...sheetProps }) {
  return <ConfirmSheet {...WORDING[action]} {...sheetProps} />;
}
