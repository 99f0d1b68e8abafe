export { MainTabs as default } from '@shell/navigation/MainTabs';
