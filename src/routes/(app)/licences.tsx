export { default } from '@/screens/licences';
