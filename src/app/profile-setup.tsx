export { ProfileSetupScreen as default } from '@/features/auth/profile-setup-screen';
