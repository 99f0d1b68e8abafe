export { SeatChoiceSheet as default } from '@features/account/SeatChoiceSheet';
