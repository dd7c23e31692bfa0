export { default } from '@/features/patterns/screens/PatternsScreen';
