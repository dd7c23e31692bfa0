export { default } from '@/features/shell/components/PageStack';
export { default as ErrorBoundary } from '@/features/shell/screens/CrashScreen';

// A page that a link opens still has the tabs under it to go back to.
export const unstable_settings = { anchor: '(tabs)' };
