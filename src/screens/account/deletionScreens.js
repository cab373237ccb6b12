export { RestoreScreen, SuspendedScreen } from './holdScreens';
