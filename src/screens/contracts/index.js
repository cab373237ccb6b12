import { ContractScreen } from './ContractScreen';
import { ContractsScreen } from './ContractsScreen';
import { ProposeContractScreen } from './ProposeContractScreen';

export const contractScreens = {
  Contract: ContractScreen,
  Contracts: ContractsScreen,
  ProposeContract: ProposeContractScreen,
};
