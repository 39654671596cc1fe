export { ItemScreen as default } from '@/features/pharmacy/screens/ItemScreen';
