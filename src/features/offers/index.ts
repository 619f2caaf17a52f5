export { DeleteOfferUseCase } from './application/DeleteOfferUseCase';
export { SaveOfferUseCase } from './application/SaveOfferUseCase';
export { OffersRow } from './components/OffersRow';
export { offersStrings } from './locales/strings';
export { OffersScreen } from './screens/OffersScreen';
