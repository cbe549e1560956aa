import { combineSlices, configureStore } from '@reduxjs/toolkit';

import type { Services } from '../services';
import { api } from './api';

const rootReducer = combineSlices(api);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];

export function createStore(services: Services) {
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks walk the whole cache on every streamed update.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
  services.subscribeToDataChanges(changes => store.dispatch(api.util.invalidateTags(changes)));
  return store;
}
