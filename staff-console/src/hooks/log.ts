import { listStaffWrites } from '@fitness/contract';
import { type ApiQuery, useApiQuery } from '@/lib/query';

export function useLogQuery(before: string | undefined): ApiQuery<typeof listStaffWrites> {
  return useApiQuery(listStaffWrites, { query: { before } }, { keepPrevious: true });
}
