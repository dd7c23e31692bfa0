export { default } from '@/features/foods/screens/AllFoodsScreen';
