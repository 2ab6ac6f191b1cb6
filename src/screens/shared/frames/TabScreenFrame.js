import { useNavigation } from '@react-navigation/native';
import FloatingButton from '../../../components/buttons/FloatingButton.js';
import ScreenFrame from '../../../components/layout/ScreenFrame.js';
import TopBar from '../../../components/layout/TopBar.js';
import FocusedToastOutlet from './FocusedToastOutlet.js';

export default function TabScreenFrame({ hasNewClaimButton = false, children, ...topBarProps }) {
  const navigation = useNavigation();
  const newClaimButton = hasNewClaimButton && (
    <FloatingButton title="New Claim" icon="add" onPress={() => navigation.navigate('NewClaim')} />
  );

  return (
    <ScreenFrame
      hasTabBar
      topBar={<TopBar isLarge {...topBarProps} />}
      overlay={newClaimButton}
      toast={<FocusedToastOutlet />}
    >
      {children}
    </ScreenFrame>
  );
}
