export { ScanScreen as default } from '@/components/screens/scan/ScanScreen';
