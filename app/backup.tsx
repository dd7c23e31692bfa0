export { default } from '@/features/backup/screens/MakeBackupScreen';
