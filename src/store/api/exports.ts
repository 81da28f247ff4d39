import { getExportSummary } from '../../database/exportRecords';
import { getTranslator } from '../../i18n';
import type { ExportFormat, ExportSelection } from '../../types/export';
import type { ExportContext } from '../../usecases/exportDocuments';
import { printBook, purgeExports, shareExport } from '../../usecases/exportJournal';
import { AppError } from '../../utils/errors';
import {
  getToday,
  selectDeviceLocale,
  selectFormatters,
  selectStepLanguage,
  selectUiLanguage,
} from '../selectors';
import { selectIsLocked } from '../slices/lock';

import { api, privateApi } from './baseApis';
import {
  defineMutation,
  definePrivateMutation,
  definePrivateQuery,
  type EndpointContext,
} from './defineEndpoint';
import { createProgressReporter, type ProgressArgument } from './progressReporter';

interface ExportArgument extends ProgressArgument {
  selection: ExportSelection;
}

function createExportContext(
  { services, database, getState, signal }: EndpointContext,
  argument: ExportArgument,
): ExportContext {
  const state = getState();
  const uiLanguage = selectUiLanguage(state);
  const reportProgress = createProgressReporter(signal, argument);
  return {
    services,
    database,
    selection: argument.selection,
    locale: {
      t: getTranslator(uiLanguage),
      formatters: selectFormatters(state),
      uiLanguage,
      stepLanguage: selectStepLanguage(state),
      regionCode: selectDeviceLocale(state).regionCode,
    },
    reportProgress(ratio) {
      // The share sheet must not open over a journal that has locked in the meantime.
      if (selectIsLocked(getState())) throw new AppError('locked', 'Locked during an export');
      reportProgress(ratio);
    },
  };
}

export const exportQueries = privateApi.injectEndpoints({
  endpoints: (build) => ({
    getExportSummary: build.query(
      definePrivateQuery(
        ['Entry', 'Tag', 'Highlight'],
        ({ database }, selection: ExportSelection) =>
          database.read((sql) => getExportSummary(sql, selection)),
      ),
    ),
  }),
});

export const exportApi = api.injectEndpoints({
  endpoints: (build) => ({
    shareExport: build.mutation(
      definePrivateMutation([], (context, argument: ExportArgument & { format: ExportFormat }) =>
        shareExport(createExportContext(context, argument), argument.format, getToday(context)),
      ),
    ),
    purgeExports: build.mutation(defineMutation([], ({ services }) => purgeExports(services))),
    printBook: build.mutation(
      definePrivateMutation([], (context, argument: ExportArgument) =>
        printBook(createExportContext(context, argument)),
      ),
    ),
  }),
});

export const { useGetExportSummaryQuery } = exportQueries;
export const { useShareExportMutation, usePrintBookMutation, usePurgeExportsMutation } = exportApi;
