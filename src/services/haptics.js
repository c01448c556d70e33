import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export const haptics = {
  playTap() {
    // Unlike selectionAsync, the Android call follows the user's touch-feedback setting and needs no
    // VIBRATE permission.
    const feedback =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
        : selectionAsync();
    // A device without haptics is not an error.
    feedback.catch(() => {});
  },
};
