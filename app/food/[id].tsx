export { default } from '@/features/foods/screens/FoodDetailScreen';
