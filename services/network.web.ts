import { onlineManager } from '@tanstack/react-query';

// It follows the browser's events by itself, but assumes that a page starts online.
onlineManager.setOnline(navigator.onLine);

export const network = onlineManager;
