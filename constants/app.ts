import { expo } from '@/app.json';

export const APP = { name: expo.name, id: expo.android.package, version: expo.version };
