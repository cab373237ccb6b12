import { accountStops } from './account';
import { adminStops } from './admin';
import { carrierStops } from './carriers';
import { gateStops } from './gate';
import { yardStops } from './yard';

export const operationStops = [...accountStops, ...yardStops, ...gateStops, ...carrierStops, ...adminStops];
