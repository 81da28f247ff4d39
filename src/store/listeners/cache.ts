import { api, privateApi } from '../api/baseApis';
import { dataChanged } from '../events';
import { selectIsLocked } from '../slices/lock';
import type { ListenerContext } from '../types';

export function registerCacheListeners({ startListening, dispatch }: ListenerContext): void {
  startListening({
    actionCreator: dataChanged,
    effect: ({ payload: tags }) => {
      dispatch(api.util.invalidateTags([...tags]));
      dispatch(privateApi.util.invalidateTags([...tags]));
    },
  });

  // Locking drops the cached writing; unlocking drops the cached `locked` errors.
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsLocked(state) !== selectIsLocked(previousState),
    effect: () => void dispatch(privateApi.util.resetApiState()),
  });
}
