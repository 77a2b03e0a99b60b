export { SetPasswordScreen as default } from '@/components/screens/auth/SetPasswordScreen';
