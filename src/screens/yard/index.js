import { BlockListScreen } from './BlockListScreen';
import { BlockScreen } from './BlockScreen';
import { ContainerFormScreen } from './ContainerFormScreen';
import { ContainerScreen } from './ContainerScreen';
import { ContainersScreen } from './ContainersScreen';
import { PlaceContainerScreen } from './PlaceContainerScreen';
import { YardSetupScreen } from './YardSetupScreen';
import { YardInsightsScreen } from './insights/YardInsightsScreen';

export const yardScreens = {
  Block: BlockScreen,
  BlockList: BlockListScreen,
  Container: ContainerScreen,
  ContainerForm: ContainerFormScreen,
  Containers: ContainersScreen,
  PlaceContainer: PlaceContainerScreen,
  YardInsights: YardInsightsScreen,
  YardSetup: YardSetupScreen,
};
