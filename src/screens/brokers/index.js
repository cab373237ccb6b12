import { ClientScreen } from './ClientScreen';
import { ClientsScreen } from './ClientsScreen';
import { EditClientScreen } from './EditClientScreen';

export const brokerScreens = {
  Client: ClientScreen,
  Clients: ClientsScreen,
  EditClient: EditClientScreen,
};
