export { RouteScreen as default } from '@/features/routes/route-screen';
