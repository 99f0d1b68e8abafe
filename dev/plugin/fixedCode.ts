export const FIXED_PAIRING_CODE = '0427';
