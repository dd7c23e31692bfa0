export { default } from '@/features/editor/screens/EditMealScreen';
