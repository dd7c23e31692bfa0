export { default } from '@/features/settings/screens/PrivacyScreen';
