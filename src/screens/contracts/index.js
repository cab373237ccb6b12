import { ContractScreen, ContractsScreen } from './ContractScreens';
import { ProposeContractScreen } from './ProposeContractScreen';

export const contractScreens = {
  Contract: ContractScreen,
  Contracts: ContractsScreen,
  ProposeContract: ProposeContractScreen,
};
