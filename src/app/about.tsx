export { AboutPage as default } from '~/view/about';
