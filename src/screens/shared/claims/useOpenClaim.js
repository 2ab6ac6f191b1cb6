import { useNavigation } from '@react-navigation/native';

/** Returns the press handler that opens Claim Detail for `claimId`. */
export default function useOpenClaim(claimId) {
  const navigation = useNavigation();
  return () => navigation.navigate('ClaimDetail', { claimId });
}
