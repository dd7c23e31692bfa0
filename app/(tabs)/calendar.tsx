export { default } from '@/features/calendar/screens/CalendarScreen';
