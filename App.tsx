import {useEffect, useState} from 'react';
import type {ReactElement} from 'react';
import {Provider} from 'react-redux';

import {AppNavigation} from './components';
import {InterfaceProviders} from './components/InterfaceProviders';
import {PlatformComponentsContext} from './components/platform-components';
import type {PlatformComponents} from './components/platform-components';
import {createServices} from './services';
import type {AppConfig, DeviceAdapters} from './services/adapters';
import {createStore} from './store';
import {ServicesContext} from './store/hooks';

export interface AppProps {
  adapters: DeviceAdapters;
  platformComponents: PlatformComponents;
  config: AppConfig;
}

export function App({
  adapters,
  platformComponents,
  config,
}: AppProps): ReactElement {
  const [services] = useState(() => createServices(adapters, config));
  const [store] = useState(() => createStore(services));

  useEffect(() => {
    void services.start();
    return services.stop;
  }, [services]);

  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <PlatformComponentsContext value={platformComponents}>
          <InterfaceProviders>
            <AppNavigation />
          </InterfaceProviders>
        </PlatformComponentsContext>
      </Provider>
    </ServicesContext>
  );
}
