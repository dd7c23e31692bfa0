export { default } from '@/features/settings/screens/SettingsTabScreen';
