export { CheckedOutScreen as default } from '@/components/screens/checkout/CheckedOutScreen';
