export { RootStack, Tabs } from './navigators';
