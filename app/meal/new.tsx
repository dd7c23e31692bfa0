export { default } from '@/features/editor/screens/NewMealScreen';
