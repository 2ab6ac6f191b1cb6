import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'dockslip.onboarded';

export const onboardingFlag = {
  isSet: async () => (await AsyncStorage.getItem(STORAGE_KEY)) === 'true',
  setFlag: () => AsyncStorage.setItem(STORAGE_KEY, 'true'),
};
