import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { ServicesProvider } from './contexts/ServicesContext';
import { routes } from './routes';
import { createAppServices } from './services/createAppServices';

/** Starts the app on the I/O services that an entry point built. */
export function start(platformServices) {
  const services = createAppServices(platformServices);
  SplashScreen.preventAutoHideAsync();

  registerRootComponent(function App() {
    return (
      <ServicesProvider services={services}>
        <ExpoRoot context={routes} />
      </ServicesProvider>
    );
  });
}
