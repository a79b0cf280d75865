import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useMutation } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';
import { NewerDatabaseError } from '../db/migrate';
import { startApp } from '../usecases/startApp';

export type StartupStatus = 'loading' | 'ready' | 'storageFailed' | 'newerDatabase';

const FONTS = { SpaceGrotesk_500Medium, SpaceGrotesk_700Bold, ...Ionicons.font };

/** Loads fonts and opens storage. Without its fonts the app is still usable, so it starts. */
export function useStartup(): { status: StartupStatus; retryStartup: () => void } {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { mutate, isSuccess, error } = useMutation({ mutationFn: () => startApp(services) });
  useEffect(() => mutate(), [mutate]);

  const getStatus = (): StartupStatus => {
    if (!areFontsLoaded && !fontError) return 'loading';
    if (error) return error instanceof NewerDatabaseError ? 'newerDatabase' : 'storageFailed';
    return isSuccess ? 'ready' : 'loading';
  };
  return { status: getStatus(), retryStartup: () => mutate() };
}
