import { useCallback } from 'react';
import { useDependencies } from '../../context/DependenciesContext.js';

/** If the flag cannot be stored, the first-launch note is only shown again. */
export default function useFinishOnboarding() {
  const { onboardingFlag, logError } = useDependencies();
  return useCallback(() => onboardingFlag.setFlag().catch(logError), [onboardingFlag, logError]);
}
