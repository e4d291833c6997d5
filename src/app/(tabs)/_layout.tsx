export { TabNavigator as default } from '~/view/navigation';
