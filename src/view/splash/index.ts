export { RenderErrorPage } from './ui/RenderErrorPage';
export { StartupGate } from './ui/StartupGate';
