import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDependencies } from '../../context/DependenciesContext.js';
import { useActions, useStoreValue } from '../../context/StoreContext.js';
import { colors } from '../../theme/index.js';
import FirstLaunchScreen from './FirstLaunchScreen.js';
import StartupErrorScreen from './StartupErrorScreen.js';

/** `isOnboarded` is null until read. If the flag's storage fails, the note is only shown again. */
function useOnboarding() {
  const { onboardingFlag } = useDependencies();
  const [isOnboarded, setIsOnboarded] = useState(null);

  useEffect(() => {
    onboardingFlag.isSet().then(setIsOnboarded, () => setIsOnboarded(false));
  }, [onboardingFlag]);

  function finishOnboarding() {
    setIsOnboarded(true);
    onboardingFlag.setFlag().catch(() => {});
  }

  return { isOnboarded, finishOnboarding };
}

/** Holds the splash screen until the first screen can render, and then starts the history load. */
export default function StartupGate({ children }) {
  const { hideSplashScreen } = useDependencies();
  const { loadHistory } = useActions();
  const startupStatus = useStoreValue((state) => state.startupStatus);
  const { isOnboarded, finishOnboarding } = useOnboarding();
  const [isFontLoaded, fontError] = useFonts(Ionicons.font);

  const isLoading =
    startupStatus === 'loading' || isOnboarded === null || !(isFontLoaded || fontError);

  useEffect(() => {
    if (isLoading) return;
    hideSplashScreen();
    if (startupStatus === 'loaded') loadHistory();
  }, [isLoading, startupStatus, hideSplashScreen, loadHistory]);

  if (isLoading) {
    return (
      <View style={styles.loading}>
        <ActivityIndicator aria-label="Loading" size="large" color={colors.inverseText} />
      </View>
    );
  }
  if (startupStatus === 'failed') return <StartupErrorScreen />;
  return isOnboarded ? children : <FirstLaunchScreen onContinue={finishOnboarding} />;
}

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: 'center', backgroundColor: colors.topBar },
});
