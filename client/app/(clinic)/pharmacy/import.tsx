export { StockImportScreen as default } from '@/features/spreadsheets/screens/StockImportScreen';
