import { ClientScreen, ClientsScreen, EditClientScreen } from './ClientScreens';

export const brokerScreens = {
  Client: ClientScreen,
  Clients: ClientsScreen,
  EditClient: EditClientScreen,
};
