export { PharmacyScreen as default } from '@/features/pharmacy/screens/PharmacyScreen';
