import { mediaBaseUrl } from '../settings';
import { mediaCache } from './mediaCache';
import { createMediaStore } from './mediaStore';

export const mediaStore = createMediaStore(mediaBaseUrl, mediaCache);
