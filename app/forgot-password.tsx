export { ForgotPasswordScreen as default } from '@/components/screens/auth/ForgotPasswordScreen';
