import {
  markRecoveryCodeOffered,
  saveLockOn,
  shouldOfferRecoveryCode,
} from '../../database/privacy';
import { formatRecoveryCode } from '../../domain/recoveryCode';
import { findEarlierKey } from '../../usecases/earlierJournal';
import { lockSettingChanged } from '../slices/lock';

import { api, privateApi } from './baseApis';
import {
  defineMutation,
  definePrivateMutation,
  definePrivateQuery,
  defineQuery,
} from './defineEndpoint';

export const privacyApi = api.injectEndpoints({
  endpoints: (build) => ({
    getEnrolledLevel: build.query(
      defineQuery([], ({ services }) => services.authenticator.getEnrolledLevel()),
    ),
    setLockOn: build.mutation(
      definePrivateMutation(['Privacy'], async ({ database, dispatch }, lockOn: boolean) => {
        await database.write((sql) => saveLockOn(sql, lockOn));
        dispatch(lockSettingChanged(lockOn));
      }),
    ),
    getShouldOfferRecoveryCode: build.query(
      defineQuery(['Privacy', 'Entry'], ({ database }) => database.read(shouldOfferRecoveryCode)),
    ),
    markRecoveryCodeOffered: build.mutation(
      defineMutation(['Privacy'], ({ database }) => database.write(markRecoveryCodeOffered)),
    ),
  }),
});

const recoveryCodeApi = privateApi.injectEndpoints({
  endpoints: (build) => ({
    getRecoveryCode: build.query({
      ...definePrivateQuery([], async ({ journal }) =>
        formatRecoveryCode(journal.getOpenJournal().key),
      ),
      keepUnusedDataFor: 0,
    }),
    findEarlierRecoveryCode: build.query({
      ...definePrivateQuery([], async ({ services }) => {
        const key = await findEarlierKey(services);
        return key && formatRecoveryCode(key);
      }),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useGetEnrolledLevelQuery,
  useSetLockOnMutation,
  useGetShouldOfferRecoveryCodeQuery,
  useMarkRecoveryCodeOfferedMutation,
} = privacyApi;
export const { useGetRecoveryCodeQuery, useFindEarlierRecoveryCodeQuery } = recoveryCodeApi;
