export { FormHeading } from '@/components/layout/FormHeading';
