import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { AppProviders } from './AppProviders';
import type { Launch } from './launch';

export function appFor(launch: Launch): ComponentType {
  const routes = require.context('../../app');

  return function App(): ReactElement {
    return (
      <AppProviders launch={launch}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  };
}
