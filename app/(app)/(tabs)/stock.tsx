export { StockScreen as default } from '@/components/screens/stock/StockScreen';
