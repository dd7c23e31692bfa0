export { default } from '@/features/shell/screens/BadLinkScreen';
