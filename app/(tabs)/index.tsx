export { default } from '@/features/meals/screens/MealsScreen';
