import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useSetting } from '../../hooks/useSettings';

export const INTRO_ROUTE_NAME = 'onboarding/index';
export const TABS_ROUTE_NAME = '(tabs)';

/** First run links to these, and Health Connect opens the privacy page at any time. */
const SHARED_ROUTE_NAMES = [
  'settings/import',
  'settings/ai',
  'settings/ai-provider',
  'settings/privacy',
];

function isRouteAllowed(routeName: string, isOnboarded: boolean): boolean {
  if (SHARED_ROUTE_NAMES.includes(routeName)) return true;
  return routeName.startsWith('onboarding/') ? !isOnboarded : isOnboarded;
}

/** Makes routeName the only screen on the stack, once the screen that renders it has focus. */
function StackReset({ routeName }: { routeName: string }): null {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      navigation.dispatch({ type: 'RESET', payload: { index: 0, routes: [{ name: routeName }] } });
    }, [navigation, routeName]),
  );
  return null;
}

/**
 * Wraps every screen of the root stack. Unlike `Stack.Protected`, it needs no list of protected
 * routes, so a new route is guarded by default.
 */
export function OnboardingGuard(props: { routeName: string; children: ReactNode }): ReactNode {
  const isOnboarded = useSetting('onboarded');
  if (isRouteAllowed(props.routeName, isOnboarded)) return props.children;
  return <StackReset routeName={isOnboarded ? TABS_ROUTE_NAME : INTRO_ROUTE_NAME} />;
}
