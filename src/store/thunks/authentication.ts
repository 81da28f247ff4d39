import { journalUnlocked, promptingChanged } from '../slices/lock';
import type { AppThunk } from '../types';

/** `noScreenLock` grants access: every prompt would fail, and lock the owner out for good. */
type AuthenticationResult = 'authenticated' | 'noScreenLock' | 'refused';

/** Prompts, and unlocks the journal unless refused. A call during another prompt is refused. */
export function authenticateOwner(promptMessage: string): AppThunk<Promise<AuthenticationResult>> {
  return async (dispatch, getState, { services: { authenticator } }) => {
    if (getState().lock.isPrompting) return 'refused';
    dispatch(promptingChanged(true));
    try {
      const hasScreenLock = (await authenticator.getEnrolledLevel()) !== 'none';
      if (hasScreenLock && !(await authenticator.authenticate(promptMessage))) return 'refused';
      dispatch(journalUnlocked());
      return hasScreenLock ? 'authenticated' : 'noScreenLock';
    } finally {
      dispatch(promptingChanged(false));
    }
  };
}
