import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { NoticeBanner } from '@/shared/components/page/NoticeBanner';
import { SheetHost } from '@/shared/components/sheet/SheetHost';
import { usePalette } from '@/shared/theme/themed';

export default function PageStack(): ReactElement {
  const palette = usePalette();
  // The router paints this behind pages while they slide.
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };

  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <SheetHost>{children}</SheetHost>}
      />
      <NoticeBanner />
    </ThemeProvider>
  );
}
