import { deleteTag, listTags, mergeTags, renameTag } from '../../database/tags';

import { api, privateApi } from './baseApis';
import { defineMutation, definePrivateQuery } from './defineEndpoint';

export const tagQueries = privateApi.injectEndpoints({
  endpoints: (build) => ({
    listTags: build.query(
      definePrivateQuery(['Tag', 'Entry'], ({ database }) => database.read(listTags)),
    ),
  }),
});

export const tagMutations = api.injectEndpoints({
  endpoints: (build) => ({
    renameTag: build.mutation(
      defineMutation(['Tag'], ({ database }, { id, name }: { id: string; name: string }) =>
        database.write((sql) => renameTag(sql, id, name)),
      ),
    ),
    mergeTags: build.mutation(
      defineMutation(
        ['Tag', 'Entry'],
        ({ database }, { sourceId, targetId }: { sourceId: string; targetId: string }) =>
          database.write((sql) => mergeTags(sql, sourceId, targetId)),
      ),
    ),
    deleteTag: build.mutation(
      defineMutation(['Tag', 'Entry'], ({ database }, tagId: string) =>
        database.write((sql) => deleteTag(sql, tagId)),
      ),
    ),
  }),
});

export const { useListTagsQuery } = tagQueries;

export const { useRenameTagMutation, useMergeTagsMutation, useDeleteTagMutation } = tagMutations;
