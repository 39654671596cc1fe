export { StockInScreen as default } from '@/features/pharmacy/screens/StockInScreen';
