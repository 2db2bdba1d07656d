export { default } from '@/screens/phone-check';
