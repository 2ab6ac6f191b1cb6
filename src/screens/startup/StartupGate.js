import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDependencies } from '../../context/DependenciesContext.js';
import { useActions, useStoreValue } from '../../context/StoreContext.js';
import { colors } from '../../theme/index.js';
import StartupErrorScreen from './StartupErrorScreen.js';
import useFinishOnboarding from './useFinishOnboarding.js';

/** Null until the flag is read. A restore or a recovery takes the place of the first-launch note. */
function useIsOnboarded(hasReplacedRecords) {
  const { onboardingFlag, logError } = useDependencies();
  const finishOnboarding = useFinishOnboarding();
  const [isFlagSet, setIsFlagSet] = useState(null);

  useEffect(() => {
    onboardingFlag.isSet().then(setIsFlagSet, (error) => {
      logError(error);
      setIsFlagSet(false);
    });
  }, [onboardingFlag, logError]);

  useEffect(() => {
    if (hasReplacedRecords && isFlagSet === false) finishOnboarding();
  }, [hasReplacedRecords, isFlagSet, finishOnboarding]);

  return hasReplacedRecords || isFlagSet;
}

/**
 * Holds the splash screen until the first screen can render, and then starts the background work.
 * `Navigator` is remounted whenever all records are replaced, so that no screen outlives its data.
 */
export default function StartupGate({ Navigator }) {
  const { hideSplashScreen, logError } = useDependencies();
  const { checkIntegrity, loadHistory, prepareActiveClaims, removeUnusedFiles } = useActions();
  const startupStatus = useStoreValue((state) => state.startupStatus);
  const needsRecovery = useStoreValue(
    (state) => state.startupStatus === 'failed' && state.isDamaged,
  );
  const databaseRevision = useStoreValue((state) => state.databaseRevision);
  const isOnboarded = useIsOnboarded(databaseRevision > 0);
  const [isFontLoaded, fontError] = useFonts(Ionicons.font);

  const isLoading =
    startupStatus === 'loading' || isOnboarded === null || !(isFontLoaded || fontError);

  useEffect(() => {
    if (fontError) logError(fontError);
  }, [fontError, logError]);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading, hideSplashScreen]);

  const isStarted = !isLoading && startupStatus === 'loaded';
  useEffect(() => {
    if (!isStarted) return;
    prepareActiveClaims();
    checkIntegrity();
    loadHistory();
    removeUnusedFiles();
  }, [
    isStarted,
    databaseRevision,
    prepareActiveClaims,
    checkIntegrity,
    loadHistory,
    removeUnusedFiles,
  ]);

  if (isLoading) {
    return (
      <View style={styles.loading}>
        <ActivityIndicator accessibilityLabel="Loading" size="large" color={colors.inverseText} />
      </View>
    );
  }
  if (needsRecovery) return <Navigator key="recovery" initialRouteName="Recovery" />;
  if (startupStatus === 'failed') return <StartupErrorScreen />;
  return (
    <Navigator key={databaseRevision} initialRouteName={isOnboarded ? 'Tabs' : 'FirstLaunch'} />
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: 'center', backgroundColor: colors.topBar },
});
