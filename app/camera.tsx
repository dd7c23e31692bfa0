export { default } from '@/features/camera/screens/QuickPhotoScreen';
