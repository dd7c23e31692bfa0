import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ReactElement } from 'react';
import { Platform } from 'react-native';

// Each side is loaded only where it runs: sql.js cannot be bundled for a phone.
const App = lazy(async () => {
  const { start } = await (Platform.OS === 'web'
    ? import('./browser/start')
    : import('./phone/start'));
  return { default: await start() };
});

function DevApp(): ReactElement {
  return (
    <Suspense>
      <App />
    </Suspense>
  );
}

registerRootComponent(DevApp);
