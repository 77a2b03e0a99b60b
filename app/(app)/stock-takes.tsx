export { StockTakesScreen as default } from '@/components/screens/stock/StockTakesScreen';
