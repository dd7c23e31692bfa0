export { default } from '@/features/stool/screens/StoolScreen';
