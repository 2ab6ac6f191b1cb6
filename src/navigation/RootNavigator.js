import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useRef } from 'react';
import { useStoreValue } from '../context/StoreContext.js';
import ActivityScreen from '../screens/activity/ActivityScreen.js';
import AdjustmentEditorScreen from '../screens/adjustmentEditor/AdjustmentEditorScreen.js';
import BackupScreen from '../screens/backup/BackupScreen.js';
import RestoreScreen from '../screens/backup/RestoreScreen.js';
import BoardSectionScreen from '../screens/board/BoardSectionScreen.js';
import ClaimDetailScreen from '../screens/claimDetail/ClaimDetailScreen.js';
import EditClaimScreen from '../screens/claimEditor/EditClaimScreen.js';
import NewClaimScreen from '../screens/claimEditor/NewClaimScreen.js';
import EvidenceScreen from '../screens/evidence/EvidenceScreen.js';
import ExportScreen from '../screens/export/ExportScreen.js';
import LineEditorScreen from '../screens/lineEditor/LineEditorScreen.js';
import LogUpdateScreen from '../screens/logUpdate/LogUpdateScreen.js';
import PacketScreen from '../screens/packet/PacketScreen.js';
import RecoveredRecordsScreen from '../screens/recovery/RecoveredRecordsScreen.js';
import RecoveryScreen from '../screens/recovery/RecoveryScreen.js';
import DeleteDataScreen from '../screens/settings/DeleteDataScreen.js';
import PacketSettingsScreen from '../screens/settings/PacketSettingsScreen.js';
import SettingEditorScreen from '../screens/settings/SettingEditorScreen.js';
import FirstLaunchScreen from '../screens/startup/FirstLaunchScreen.js';
import StatusFormScreen from '../screens/statusForm/StatusFormScreen.js';
import SummaryScreen from '../screens/summary/SummaryScreen.js';
import { colors } from '../theme/index.js';
import TabNavigator from './TabNavigator.js';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
    border: colors.divider,
  },
};

// Screens draw their own top bar, because native header buttons can miss taps on Android. The back
// gesture is limited to the edge: on iOS 26, closing a swiped row would otherwise navigate back.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** Pushes the recovery screen at each `openRecovery()`, so that Back returns to any typed input. */
function useRecoveryRequests(navigationRef) {
  const requestCount = useStoreValue((state) => state.recoveryRequestCount);
  const initialCountRef = useRef(requestCount);
  useEffect(() => {
    if (requestCount !== initialCountRef.current) navigationRef.navigate('Recovery');
  }, [navigationRef, requestCount]);
}

export default function RootNavigator({ initialRouteName }) {
  const navigationRef = useNavigationContainerRef();
  useRecoveryRequests(navigationRef);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator initialRouteName={initialRouteName} screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="NewClaim" component={NewClaimScreen} />
        <Stack.Screen name="EditClaim" component={EditClaimScreen} />
        <Stack.Screen name="ClaimDetail" component={ClaimDetailScreen} />
        <Stack.Screen name="LineEditor" component={LineEditorScreen} />
        <Stack.Screen name="Evidence" component={EvidenceScreen} />
        <Stack.Screen name="Activity" component={ActivityScreen} />
        <Stack.Screen name="Packet" component={PacketScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="SettingEditor" component={SettingEditorScreen} />
        <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="Recovery" component={RecoveryScreen} />
        <Stack.Screen name="RecoveredRecords" component={RecoveredRecordsScreen} />
        <Stack.Screen name="FirstLaunch" component={FirstLaunchScreen} />
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen name="BoardSection" component={BoardSectionScreen} />
        <Stack.Screen name="AdjustmentEditor" component={AdjustmentEditorScreen} />
        <Stack.Screen name="PacketSettings" component={PacketSettingsScreen} />
        <Stack.Screen name="StatusForm" component={StatusFormScreen} />
        <Stack.Screen name="LogUpdate" component={LogUpdateScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
