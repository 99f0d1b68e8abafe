export { ComputerSheet as default } from '@features/connect/ComputerSheet';
