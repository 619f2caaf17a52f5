export {
  addLines,
  type Destination,
  type NewLine,
} from './application/addLines';
export { AddLineUseCase } from './application/AddLineUseCase';
export { EditLineUseCase } from './application/EditLineUseCase';
export { SetQualityOfAllUseCase } from './application/SetQualityOfAllUseCase';
export { DraftLineSheet } from './components/DraftLineSheet';
export { PriceSource, QuantityWorking } from './components/LineSources';
export { QualityPicker } from './components/QualityPicker';
export { TotalsTable } from './components/TotalsTable';
export { estimateStrings } from './locales/strings';
export { EstimateScreen } from './screens/EstimateScreen';
export function AddRoomScreen(): null {
  return null;
}
