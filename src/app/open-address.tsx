export { AddressScreen as default } from '@/components/address/address-screen';
