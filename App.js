import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/feedback/ErrorBoundary.js';
import { DependenciesProvider } from './src/context/DependenciesContext.js';
import { DialogProvider } from './src/context/DialogContext.js';
import { StoreProvider } from './src/context/StoreContext.js';
import { ToastProvider } from './src/context/ToastContext.js';
import { TodayProvider } from './src/context/TodayContext.js';
import RootNavigator from './src/navigation/RootNavigator.js';
import RenderErrorScreen from './src/screens/startup/RenderErrorScreen.js';
import StartupGate from './src/screens/startup/StartupGate.js';

export default function App({ dependencies }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <DependenciesProvider value={dependencies}>
          <StoreProvider>
            <TodayProvider>
              <ToastProvider>
                <ErrorBoundary Fallback={RenderErrorScreen} onError={dependencies.logError}>
                  <DialogProvider>
                    <StartupGate Navigator={RootNavigator} />
                  </DialogProvider>
                </ErrorBoundary>
              </ToastProvider>
            </TodayProvider>
          </StoreProvider>
        </DependenciesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
