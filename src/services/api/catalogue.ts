import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { api } from './client';
import { PAGED } from './queryClient';
import type { RequestQuery } from './types';

export function useCatalogueQuery() {
  return useQuery({ queryKey: ['catalogue'], queryFn: () => api.get('/programs') });
}

export function useCatalogueClassesQuery(
  filter: RequestQuery<'get', '/classes'>,
  isEnabled: boolean,
) {
  return useInfiniteQuery({
    ...PAGED,
    queryKey: ['catalogue', 'classes', filter],
    queryFn: ({ pageParam }) => api.get('/classes', { query: { ...filter, cursor: pageParam } }),
    enabled: isEnabled,
  });
}

export function useCatalogueCampsQuery(childId: string | undefined, isEnabled: boolean) {
  return useInfiniteQuery({
    ...PAGED,
    queryKey: ['catalogue', 'camps', { childId }],
    queryFn: ({ pageParam }) => api.get('/camps', { query: { childId, cursor: pageParam } }),
    enabled: isEnabled,
  });
}

/** The class and each child's eligibility are one query, so a refresh updates both. */
export function useCatalogueClassQuery(classId: string) {
  return useQuery({
    queryKey: ['catalogue', 'class', classId],
    async queryFn() {
      const [classDetail, eligibility] = await Promise.all([
        api.get('/classes/{classId}', { params: { classId } }),
        api.get('/classes/{classId}/eligibility', { params: { classId } }),
      ]);
      return { ...classDetail, eligibilities: eligibility.items };
    },
  });
}

export function useCatalogueCampQuery(campId: string) {
  return useQuery({
    queryKey: ['catalogue', 'camp', campId],
    async queryFn() {
      const [camp, eligibility] = await Promise.all([
        api.get('/camps/{campId}', { params: { campId } }),
        api.get('/camps/{campId}/eligibility', { params: { campId } }),
      ]);
      return { ...camp, eligibilities: eligibility.items };
    },
  });
}
