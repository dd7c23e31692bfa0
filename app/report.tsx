export { default } from '@/features/report/screens/ReportScreen';
