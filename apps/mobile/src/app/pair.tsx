export { PairingSheet as default } from '@features/connect/PairingSheet';
