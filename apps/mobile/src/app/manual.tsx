export { ManualConnectionSheet as default } from '@features/connect/ManualConnectionSheet';
