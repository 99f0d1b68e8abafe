export { HelpScreen as default } from '@features/account/HelpScreen';
