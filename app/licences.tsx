export { default } from '@/features/settings/screens/LicencesScreen';
