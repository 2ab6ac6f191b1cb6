import { useEffect } from 'react';
import { useDependencies } from '../../context/DependenciesContext.js';
import ErrorScreen from './ErrorScreen.js';

export default function RenderErrorScreen({ onReset }) {
  const { hideSplashScreen } = useDependencies();

  // The error may precede the first screen, with the splash screen still showing.
  useEffect(() => {
    hideSplashScreen();
  }, [hideSplashScreen]);

  return (
    <ErrorScreen
      title="Something went wrong"
      message="That screen couldn’t be shown. Your saved claims are safe."
      actionTitle="Back to Board"
      onAction={onReset}
    />
  );
}
