export { default } from '@/features/backup/screens/JsonExportScreen';
