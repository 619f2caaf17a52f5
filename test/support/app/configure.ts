import 'reflect-metadata';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 45_000 });

// The app syncs and reads storage by itself, between the steps of a test, so tests wait for
// what they expect. React need not warn about each update that happens outside `act`.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
