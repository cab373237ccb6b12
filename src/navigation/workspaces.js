import { hasAnyRole } from '../lib/roles';
import { canOperateGate, canPlanYard } from '../lib/yard';
import { usePreferences } from '../session/preferences';
import { useUser } from '../session/sessionStore';

/** The sets of tabs. Someone whose roles open several switches between them in Account. */
const WORKSPACES = [
  {
    name: 'trade',
    icon: 'storefront-outline',
    roles: ['shipper', 'fleet_provider', 'broker'],
    listTabs: () => ['Home', 'Market', 'Trips', 'Wallet', 'Account'],
  },
  {
    name: 'yard',
    icon: 'layers-outline',
    roles: ['yard_operator', 'gate_operator'],
    listTabs: (user) =>
      ['YardHome', canPlanYard(user) && 'Yard', canOperateGate(user) && 'Gate', 'Track', 'Account'].filter(
        Boolean,
      ),
  },
  {
    name: 'driver',
    icon: 'navigate-outline',
    roles: ['driver'],
    listTabs: () => ['DriverHome', 'GatePass', 'Help', 'Account'],
  },
  {
    name: 'admin',
    icon: 'shield-outline',
    roles: ['admin'],
    listTabs: () => ['AdminHome', 'Review', 'AdminMoney', 'Inbox', 'Account'],
  },
];

/** `current` is undefined for a user with no role yet. */
export function useWorkspaces() {
  const user = useUser();
  const preferredName = usePreferences((state) => state.workspace);
  const available = WORKSPACES.filter((workspace) => user && hasAnyRole(user, ...workspace.roles));
  return { available, current: available.find(({ name }) => name === preferredName) ?? available[0] };
}

export function switchWorkspace(name) {
  usePreferences.setState({ workspace: name });
}
