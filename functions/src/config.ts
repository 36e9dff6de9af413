import type { ServerConfig } from '@/domain/catalog';

export const SERVER_CONFIG: ServerConfig = {
  trialDays: 7,
  setsPerPart: { smallStep: 2, largeStep: 3 },
  // Without the long tiers, studying every other day would earn three times as much as daily study.
  streakTiers: [
    { days: 1, points: 5 },
    { days: 3, points: 7 },
    { days: 7, points: 14 },
    { days: 14, points: 30 },
    { days: 30, points: 75 },
    { days: 60, points: 150 },
    { days: 100, points: 300 },
  ],
  dailyPriceVnd: 2_500,
  products: [
    { id: 'access-30', title: { en: '1 month', vi: '1 tháng' }, priceVnd: 99_000, periodDays: 30 },
    {
      id: 'access-180',
      title: { en: '6 months', vi: '6 tháng' },
      priceVnd: 450_000,
      periodDays: 180,
    },
  ],
};
