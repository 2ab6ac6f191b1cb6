import { memo } from 'react';
import NextActionRow from '../shared/claims/NextActionRow.js';
import useOpenClaim from '../shared/claims/useOpenClaim.js';

function NextActionClaimRow({ claim }) {
  const openClaim = useOpenClaim(claim.id);
  return <NextActionRow claim={claim} isClaimNamed onPress={openClaim} />;
}

export default memo(NextActionClaimRow);
