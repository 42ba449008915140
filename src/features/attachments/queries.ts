import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/auth/session-context';
import type { DownloadKey } from '@/services/media-services';
import { useServices } from '@/services/services';

import type { LocalFile } from './local-file';
import { loadAttachmentUri } from './transfers';

/** The URI of an attachment's content on the phone, for an image that shows without a tap. */
export function useAttachmentUri(
  attachment: DownloadKey | LocalFile | null,
): UseQueryResult<string> {
  const session = useSession();
  const services = useServices();
  return useQuery({
    queryKey: ['attachment', attachment?.id],
    queryFn: attachment ? () => loadAttachmentUri(session, services, attachment) : skipToken,
    // The first attempt runs offline too, because the file may be in the cache.
    networkMode: 'offlineFirst',
    // The system may empty its cache directory between launches.
    meta: { isPersisted: false },
  });
}
