export { RideScreen as default } from '@/features/ride/ride-screen';
