import type { BaseQueryApi } from '@reduxjs/toolkit/query';

import type { Database } from '../../database/database';
import type { ErrorDetails } from '../../types/errors';
import { AppError, getErrorDetails } from '../../utils/errors';
import type { StoreDependencies } from '../dependencies';
import { dataChanged, type DataTag } from '../events';
import { selectIsLocked } from '../slices/lock';
import type { RootState, StoreContext } from '../types';

export interface EndpointContext extends StoreContext {
  database: Database;
  /** Aborted when the caller cancels, and for private endpoints when the journal locks. */
  signal: AbortSignal;
}

type Handler<Result, Argument> = (context: EndpointContext, argument: Argument) => Promise<Result>;

interface MutationDefinition<Result, Argument> {
  queryFn: (
    argument: Argument,
    queryApi: BaseQueryApi,
  ) => Promise<{ data: Result } | { error: ErrorDetails }>;
}

interface QueryDefinition<Result, Argument> extends MutationDefinition<Result, Argument> {
  providesTags: readonly DataTag[];
}

function createQueryFn<Result, Argument>(
  handler: Handler<Result, Argument>,
): MutationDefinition<Result, Argument>['queryFn'] {
  return async (argument, { extra, dispatch, getState, signal }) => {
    try {
      const dependencies = extra as StoreDependencies;
      const context: EndpointContext = {
        ...dependencies,
        database: dependencies.journal.getOpenJournal().database,
        dispatch,
        getState: getState as () => RootState,
        signal,
      };
      // RTK Query treats `undefined` data as a malformed result.
      return { data: ((await handler(context, argument)) ?? null) as Result };
    } catch (error) {
      return { error: getErrorDetails(error) };
    }
  };
}

/** Throws `locked` instead of calling `handler` while the journal is locked. */
function requireUnlock<Result, Argument>(
  handler: Handler<Result, Argument>,
): Handler<Result, Argument> {
  return (context, argument) => {
    if (selectIsLocked(context.getState())) throw new AppError('locked', 'The journal is locked');
    return handler(context, argument);
  };
}

/** A read that is fetched again when data with one of `tags` changes. */
export function defineQuery<Result, Argument = void>(
  tags: readonly DataTag[],
  handler: Handler<Result, Argument>,
): QueryDefinition<Result, NoInfer<Argument>> {
  return { queryFn: createQueryFn(handler), providesTags: tags };
}

/** A write that dispatches `dataChanged(tags)` when it succeeds. */
export function defineMutation<Result, Argument = void>(
  tags: readonly DataTag[],
  handler: Handler<Result, Argument>,
): MutationDefinition<Result, NoInfer<Argument>> {
  return {
    queryFn: createQueryFn(async (context, argument) => {
      const result = await handler(context, argument);
      context.dispatch(dataChanged(tags));
      return result;
    }),
  };
}

/** `defineQuery` for `privateApi`: rejects with `locked` while the journal is locked. */
export const definePrivateQuery: typeof defineQuery = (tags, handler) =>
  defineQuery(tags, requireUnlock(handler));

/** `defineMutation` for work that needs an unlocked journal to start, such as an export. */
export const definePrivateMutation: typeof defineMutation = (tags, handler) =>
  defineMutation(tags, requireUnlock(handler));
