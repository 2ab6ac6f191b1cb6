import TopBarButton from '../../components/buttons/TopBarButton.js';
import AppLogo from '../../components/display/AppLogo.js';
import { useStoreValue } from '../../context/StoreContext.js';
import { hasAnyClaim } from '../../store/state.js';
import TabScreenFrame from '../shared/frames/TabScreenFrame.js';
import NoClaimsPanel from '../shared/notices/NoClaimsPanel.js';
import BoardContent from './BoardContent.js';
import useActiveClaims from './useActiveClaims.js';

export default function BoardScreen({ navigation }) {
  const hasClaims = useStoreValue(hasAnyClaim);
  const activeClaims = useActiveClaims();

  return (
    <TabScreenFrame
      title="Dockslip"
      leading={<AppLogo size={30} />}
      trailing={
        <TopBarButton
          title="Summary"
          icon="stats-chart"
          onPress={() => navigation.navigate('Summary')}
        />
      }
      hasNewClaimButton={hasClaims}
    >
      {hasClaims ? <BoardContent activeClaims={activeClaims} /> : <NoClaimsPanel />}
    </TabScreenFrame>
  );
}
