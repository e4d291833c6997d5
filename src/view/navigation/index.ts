export { RootStack } from './ui/RootStack';
export { TabNavigator } from './ui/TabNavigator';
