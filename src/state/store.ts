import { combineSlices, configureStore } from '@reduxjs/toolkit';

import type { Services } from '../services';
import { api } from './api';
import { draftsSlice } from './draftsSlice';
import { imagesSlice, setActiveBatch, setOriginRequests } from './imagesSlice';
import { indexingSlice, updateIndexingProgress } from './indexingSlice';
import { connectChatTurns, turnsSlice } from './turnsSlice';

const rootReducer = combineSlices(api, draftsSlice, imagesSlice, indexingSlice, turnsSlice);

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
  services.indexingQueue.subscribe(event => store.dispatch(updateIndexingProgress(event)));
  services.imageGenerator.subscribe(batch => store.dispatch(setActiveBatch(batch)));
  services.imageOriginApprovals.subscribe(requests => store.dispatch(setOriginRequests(requests)));
  connectChatTurns(services.chatTurns, store.dispatch);
  return store;
}
