// A native build has one bundle, so there is nothing to download.
export { OrderScreen as LazyOrderScreen } from './order-screen';
