export { default } from '@/features/backup/screens/RestoreScreen';
