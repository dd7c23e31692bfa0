export { default } from '@/features/backup/screens/EraseScreen';
