export { DeliveryCheckScreen as default } from '@/components/delivery/delivery-check-screen';
