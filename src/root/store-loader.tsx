import { useState, type ReactElement } from 'react';

import { ReopenStoreContext } from '../features/shared/reopen-store-context';
import { StorageErrorScreen, type StartupFailure } from '../features/startup/storage-error-screen';
import type { Services } from '../services/services';
import { useServices } from '../services/services-context';
import { StorageOpenError } from '../services/storage';
import { handleAppOpen } from '../store/actions/app-open';
import { createStore } from '../store/create-store';
import { NewerSchemaError } from '../store/errors';
import type { Store } from '../store/store';
import { StoreContext } from '../store/store-context';
import { MainApp } from './main-app';
import { StandaloneNavigator } from './standalone-navigator';

type OpenResult = { store: Store; id: string } | { failure: StartupFailure };

function openStore(services: Services): OpenResult {
  try {
    const store = createStore(services);
    handleAppOpen(store);
    return { store, id: services.generateId() };
  } catch (error) {
    if (error instanceof StorageOpenError) return { failure: error.reason };
    if (error instanceof NewerSchemaError) return { failure: 'newer_version' };
    throw error;
  }
}

/** Renders the app on an open store, or the screen that explains why storage did not open. */
export function StoreLoader(): ReactElement {
  const services = useServices();
  const [result, setResult] = useState(() => openStore(services));

  function reopenStore(): boolean {
    const nextResult = openStore(services);
    setResult(nextResult);
    return 'store' in nextResult;
  }

  if ('failure' in result) {
    return (
      <StandaloneNavigator>
        <StorageErrorScreen failure={result.failure} onRetry={reopenStore} />
      </StandaloneNavigator>
    );
  }
  return (
    <StoreContext key={result.id} value={result.store}>
      <ReopenStoreContext value={reopenStore}>
        <MainApp />
      </ReopenStoreContext>
    </StoreContext>
  );
}
