export { LocationScreen as default } from '@/components/screens/checkout/LocationScreen';
