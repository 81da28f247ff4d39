import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';

import type { ErrorDetails } from '../../types/errors';
import { DATA_TAGS } from '../events';

const commonOptions = {
  baseQuery: fakeBaseQuery<ErrorDetails>(),
  tagTypes: DATA_TAGS,
  endpoints: () => ({}),
};

/** Writes, and reads that hold none of the user's writing. They work while the journal is locked. */
export const api = createApi({ ...commonOptions, reducerPath: 'api' });

/** Everything that reveals writing, defined with `definePrivate…`. Locking purges this cache. */
export const privateApi = createApi({ ...commonOptions, reducerPath: 'privateApi' });
