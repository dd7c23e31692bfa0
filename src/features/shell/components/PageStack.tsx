import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { NoticeBanner } from '@/shared/components/page/NoticeBanner';
import { SheetHost } from '@/shared/components/sheet/SheetHost';
import { usePalette } from '@/shared/theme/themed';

export default function PageStack(): ReactElement {
  const palette = usePalette();
  return (
    <>
      <StatusBar style="auto" />
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: palette.page } }}
        screenLayout={({ children }) => <SheetHost>{children}</SheetHost>}
      />
      <NoticeBanner />
    </>
  );
}
