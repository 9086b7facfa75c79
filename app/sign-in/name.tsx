export { NameScreen as default } from '@/components/signIn/NameScreen';
