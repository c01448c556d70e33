import { Platform } from 'react-native';
import { haptics } from '../../src/services/haptics.js';

const mockCalls = [];

jest.mock('expo-haptics', () => ({
  AndroidHaptics: jest.requireActual('expo-haptics').AndroidHaptics,
  performAndroidHapticsAsync: async (type) => mockCalls.push(type),
  selectionAsync: async () => mockCalls.push('selection'),
}));

test('a tap uses feedback that needs no VIBRATE permission', () => {
  haptics.playTap();
  expect(mockCalls).toEqual([Platform.select({ android: 'virtual-key', ios: 'selection' })]);
});
