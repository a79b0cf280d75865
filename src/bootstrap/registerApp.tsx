import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Fragment, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';
import type { Services } from '../usecases/services';
import { AppProviders } from './AppProviders';

const routes = require.context('../../app', true, /\.tsx$/);

/** Mounts the app with the given services. Wrapper is rendered around the router. */
export function registerApp(
  services: Services,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  // A custom entry point skips expo-router's splash handling; the root layout hides it.
  void preventAutoHideAsync();

  function App(): ReactNode {
    return (
      <AppProviders services={services}>
        <Wrapper>
          <ExpoRoot context={routes} />
        </Wrapper>
      </AppProviders>
    );
  }
  registerRootComponent(App);
}
