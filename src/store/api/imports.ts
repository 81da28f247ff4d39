import type { ImportedEntry } from '../../types/import';
import { importEntries, prepareImport } from '../../usecases/importEntries';

import { api } from './baseApis';
import { definePrivateMutation } from './defineEndpoint';
import { createProgressReporter, type ProgressArgument } from './progressReporter';

interface PrepareImportArgument extends ProgressArgument {
  /** Receives the entries to add. They are not part of the result, which the store caches. */
  onEntries: (entries: ImportedEntry[]) => void;
}

interface ImportEntriesArgument extends ProgressArgument {
  entries: ImportedEntry[];
}

export const importApi = api.injectEndpoints({
  endpoints: (build) => ({
    prepareImport: build.mutation(
      definePrivateMutation([], async (context, argument: PrepareImportArgument) => {
        const plan = await prepareImport(context, createProgressReporter(context.signal, argument));
        if (!plan) return null;
        argument.onEntries(plan.entries);
        return plan.summary;
      }),
    ),
    importEntries: build.mutation(
      definePrivateMutation(['Entry', 'Tag'], (context, argument: ImportEntriesArgument) =>
        importEntries(context, argument.entries, createProgressReporter(context.signal, argument)),
      ),
    ),
  }),
});

export const { usePrepareImportMutation, useImportEntriesMutation } = importApi;
