import type { Organisation } from '@/domain/rows';
import { useProfile } from '@/hooks/useProfile';
import { useRow } from '@/hooks/useRow';

/** Null only until the first download has stored it and it is read. */
export function useOrganisation(): Organisation | null {
  return useRow('organisations', useProfile().org_id).data ?? null;
}

/** The IANA time zone in which due dates end. */
export function useTimeZone(): string {
  return useOrganisation()?.time_zone ?? 'UTC';
}
