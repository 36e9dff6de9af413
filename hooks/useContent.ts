import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Content, ContentByKind, ContentKind, ContentRef } from '@/domain/api';
import { contentAhead, mediaOf } from '@/domain/downloads';
import { Failure } from '@/domain/failure';
import { mediaStore } from '@/services/media';
import { useAction } from './useAction';
import { useOnline } from './usePresence';
import { useSession } from './useSession';

export function useContents<Kind extends ContentKind>(refs: ContentRef<Kind>[]) {
  const { content } = useSession();
  return useQuery({ queryKey: ['contents', refs], queryFn: () => content.open(refs) });
}

export function useContent<Kind extends ContentKind>(kind: Kind, id: string) {
  const { content } = useSession();
  return useQuery({
    queryKey: ['content', kind, id],
    queryFn: async () => (await content.open([{ kind, id }]))[0] as ContentByKind[Kind],
  });
}

/** Fetches a set's or topic's media ahead of use. A file that fails says so when it is played. */
export function usePrefetchMedia(content: Content) {
  const online = useOnline();
  useEffect(() => {
    if (online) void Promise.allSettled([mediaStore.prefetch(mediaOf(content))]);
  }, [content, online]);
}

/** While the learner studies, fetches the texts of the work to come, so that opening it never waits. */
export function usePrefetchWork(studying: boolean) {
  const { content, view } = useSession();
  useEffect(() => {
    const { learner } = view.store.getState();
    if (studying && learner) void Promise.allSettled([content.stock(contentAhead(learner))]);
  }, [content, view, studying]);
}

/** Puts content and all its media on the device. */
export function useDownload() {
  const { content } = useSession();
  const [share, setShare] = useState(0);
  const download = useAction(async (refs: ContentRef[]) => {
    setShare(0);
    const { items, kept } = await content.gather(refs);
    if (!(await kept)) throw new Failure('storage-full');
    await mediaStore.prefetch(items.flatMap(mediaOf), setShare);
  });
  return { ...download, share };
}

export const pictureUrlFor = mediaStore.urlFor;
