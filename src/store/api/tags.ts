import { privateApi } from './baseApis';
import { definePrivateQuery } from './defineEndpoint';
import { listTags } from '../../database/tags';

export const tagQueries = privateApi.injectEndpoints({
  endpoints: (build) => ({
    listTags: build.query(
      definePrivateQuery(['Tag', 'Entry'], ({ database }) => database.read(listTags)),
    ),
  }),
});

export const { useListTagsQuery } = tagQueries;
