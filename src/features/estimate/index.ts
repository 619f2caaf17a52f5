export {
  addLines,
  type Destination,
  type NewLine,
} from './application/addLines';
export { AddLineUseCase } from './application/AddLineUseCase';
export { AcceptSuggestionUseCase } from './application/AcceptSuggestionUseCase';
export { AddRoomUseCase } from './application/AddRoomUseCase';
export { DeleteGroupUseCase } from './application/DeleteGroupUseCase';
export { DeleteLineUseCase } from './application/DeleteLineUseCase';
export { DescribeSiteUseCase } from './application/DescribeSiteUseCase';
export { DismissFindingUseCase } from './application/DismissFindingUseCase';
export { EditLineUseCase } from './application/EditLineUseCase';
export { SetQualityOfAllUseCase } from './application/SetQualityOfAllUseCase';
export { DraftLineSheet } from './components/DraftLineSheet';
export { LineSheet } from './components/LineSheet';
export { PriceSource, QuantityWorking } from './components/LineSources';
export { QualityPicker } from './components/QualityPicker';
export { TotalsTable } from './components/TotalsTable';
export { contentsOf } from './domain/contentsOf';
export { useUndoToast } from './hooks/useUndoToast';
export { estimateStrings } from './locales/strings';
export { EstimateScreen } from './screens/EstimateScreen';
export { AddRoomScreen } from './screens/AddRoomScreen';
