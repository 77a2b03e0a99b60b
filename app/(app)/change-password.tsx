export { ChangePasswordScreen as default } from '@/components/screens/auth/ChangePasswordScreen';
