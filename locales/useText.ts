import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useSyncExternalStore } from 'react';
import { expiryDay, hasAccess } from '@/domain/access';
import { isoDateOf, type Day } from '@/domain/calendar';
import { findSubtopic, type Catalog } from '@/domain/catalog';
import { GENERAL_SKILLS, type Language, type Localized } from '@/domain/content';
import type { Part } from '@/domain/exam';
import { reasonOf } from '@/domain/failure';
import type { Learner } from '@/domain/learner';
import { i18n } from '.';

export type Wording = ReturnType<typeof wordingIn>;

function wordingIn(language: Language) {
  const t = i18n.getFixedT(language);
  const local = (text: Localized) => text[language];
  function date(day: Day, pattern: 'full' | 'short' | 'month' = 'full') {
    const value = parseISO(isoDateOf(day));
    const month = t('format.months').split(' ')[value.getMonth()];
    return lightFormat(value, t(`format.${pattern}`, { month }));
  }
  return {
    t,
    language,
    local,
    partTitle: (part: Part) => t('part.titled', { part, name: t(`part.name.${part}`) }),
    date,
    access: (learner: Learner) =>
      t(hasAccess(learner) ? 'account.until' : 'account.ended', { date: date(expiryDay(learner)) }),
    price: (vnd: number) =>
      t('format.price', { amount: String(vnd).replace(/\B(?=(\d{3})+$)/g, t('format.thousands')) }),
    problem: (error: unknown) => t(`problem.${reasonOf(error)}`),
    skillName(catalog: Catalog, skill: string) {
      const general = GENERAL_SKILLS.find((name) => name === skill);
      const title = findSubtopic(catalog, skill)?.title;
      return general ? t(`skill.${general}`) : title ? local(title) : t('shortcut.Grammar');
    },
  };
}

const WORDINGS = { en: wordingIn('en'), vi: wordingIn('vi') };

function onLanguageChange(listener: () => void) {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** Every way in which the app words something, in the learner's language. */
export const useText = () =>
  useSyncExternalStore(onLanguageChange, () => WORDINGS[i18n.language as Language]);

/** `7:05` */
export function clockText(seconds: number) {
  const whole = Math.ceil(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}
