import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AmbientProvider } from '@/shared/providers/AmbientProvider';
import { ServicesContext } from '@/shared/providers/ServicesContext';
import { createOverlays, OverlaysContext } from '@/shared/store/overlays';
import { usePalette } from '@/shared/theme/themed';
import { Chores } from './chores/Chores';
import { DiaryGate } from './DiaryGate';
import type { Launch } from './launch';

interface AppProvidersProps extends PropsWithChildren {
  launch: Launch;
}

export function AppProviders({ launch, children }: AppProvidersProps): ReactElement {
  const palette = usePalette();
  const [overlays] = useState(createOverlays);

  return (
    <ServicesContext value={launch.services}>
      <DiaryGate launch={launch}>
        <AmbientProvider>
          <OverlaysContext value={overlays}>
            <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
              <KeyboardProvider>{children}</KeyboardProvider>
            </GestureHandlerRootView>
            <Chores />
          </OverlaysContext>
        </AmbientProvider>
      </DiaryGate>
    </ServicesContext>
  );
}
