export { default } from '@/features/outside/screens/ShortcutsScreen';
