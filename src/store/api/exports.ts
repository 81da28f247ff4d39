import { api, privateApi } from './baseApis';
import { definePrivateMutation, definePrivateQuery, type EndpointContext } from './defineEndpoint';
import { createProgressReporter, type ProgressArgument } from './progressReporter';
import { getExportSummary } from '../../database/exportRecords';
import { getTranslator } from '../../i18n';
import type { ExportSelection } from '../../types/export';
import type { ExportContext } from '../../usecases/exportDocuments';
import { printBook, shareExport, type ShareOptions } from '../../usecases/exportJournal';
import { AppError } from '../../utils/errors';
import {
  getToday,
  selectDeviceLocale,
  selectFormatters,
  selectStepLanguage,
  selectUiLanguage,
} from '../selectors';
import { selectIsLocked } from '../slices/lock';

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
      definePrivateMutation([], (context, argument: ExportArgument & ShareOptions) =>
        shareExport(createExportContext(context, argument), argument, getToday(context)),
      ),
    ),
    printBook: build.mutation(
      definePrivateMutation([], (context, argument: ExportArgument) =>
        printBook(createExportContext(context, argument)),
      ),
    ),
  }),
});

export const { useGetExportSummaryQuery } = exportQueries;
export const { useShareExportMutation, usePrintBookMutation } = exportApi;
