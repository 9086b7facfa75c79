import { useMutation } from '@tanstack/react-query';

import { useApi } from '@/hooks/useApi';
import { useAdapters } from '@/services/adapters/AdaptersContext';
import { unwrapResponse } from '@/services/api/client';

const BYTE_ORDER_MARK = '\uFEFF';

export interface SharedResults {
  csvPath: '/tournaments/{id}/results.csv' | '/series/{id}/standings.csv';
  id: string;
  name: string;
  shareUrl: string;
}

export type ShareFormat = 'link' | 'csv';

/** Opens the system share sheet with the public page's link or the CSV export. */
export function useShareResults({ csvPath, id, name, shareUrl }: SharedResults) {
  const api = useApi();
  const { sharing } = useAdapters();
  return useMutation({
    async mutationFn(format: ShareFormat) {
      if (format === 'link') return sharing.shareLink({ title: name, url: shareUrl });

      const csv = await unwrapResponse(api.GET(csvPath, { params: { path: { id } }, parseAs: 'text' }));
      return sharing.shareFile({
        name: `${name.replace(/[^\w -]/g, '').trim() || 'Results'}.csv`,
        mimeType: 'text/csv',
        // Decoding may strip the byte order mark, without which Excel misreads accented names.
        content: csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv,
      });
    },
  });
}
