import { IdleCredits } from '@/components/account/IdleCredits';
import {
  Button,
  Chips,
  Column,
  ConfirmButton,
  Hero,
  ListRow,
  Row,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import { APP } from '@/constants/app';
import { EMBLEMS } from '@/constants/emblems';
import { expiryDay } from '@/domain/access';
import { LANGUAGES } from '@/domain/content';
import { pendingCreditDays, pendingCredits } from '@/domain/idleCredit';
import { todayOf } from '@/domain/learner';
import { useAccount } from '@/hooks/useAccount';
import { useLearner } from '@/hooks/useLearner';
import { usePreferences } from '@/hooks/usePreferences';
import { useText } from '@/locales/useText';
import { useStack } from '../navigation/routes';
import { SignOut } from './sign-out';

export function AccountScreen() {
  const { t, language, access } = useText();
  const { navigate } = useStack();
  const { email, deleteAccount } = useAccount();
  const { dailyMinutes, choose } = usePreferences();
  const learner = useLearner();
  const { points, idle } = learner.state.summary;
  return (
    <Screen title={t('tabs.Account')}>
      <Hero
        title={access(learner)}
        hint={email}
        figures={[
          {
            value: Math.max(0, expiryDay(learner) - todayOf(learner)),
            label: t('account.daysLeft'),
          },
          { value: points, label: t('points.title') },
          { value: pendingCreditDays(learner), label: t('idle.title') },
        ]}
      />
      <Row top>
        <Button fill label={t('renew.title')} onPress={() => navigate('Renew')} />
        <Button fill variant="outline" label={t('points.use')} onPress={() => navigate('Points')} />
      </Row>
      <Column gap="sm">
        <ListRow
          emblem={EMBLEMS.points}
          title={t('points.history')}
          onPress={() => navigate('Points')}
        />
        <ListRow
          emblem={EMBLEMS.pace}
          title={t('pace.title')}
          facts={t('pace.perDay', { count: dailyMinutes })}
          onPress={() => navigate('Pace')}
        />
        <ListRow
          emblem={EMBLEMS.placement}
          title={t('account.retake')}
          onPress={() => navigate('Placement')}
        />
      </Column>
      <IdleCredits pending={pendingCredits(learner)} applied={idle.applied} />
      <Section title={t('account.language')}>
        <Chips
          label={t('account.language')}
          values={LANGUAGES}
          selected={language}
          labelOf={(code) => t(`language.${code}`)}
          onSelect={(code) => choose({ language: code })}
        />
      </Section>
      <SignOut variant="outline" />
      <ConfirmButton
        destructive
        variant="link"
        label={t('account.delete')}
        question={t('account.deleteAsk')}
        consequence={t('account.deleteHint')}
        busy={deleteAccount.isPending}
        error={deleteAccount.error}
        onConfirm={() => deleteAccount.mutate()}
      />
      <Text variant="caption" color="muted" centered>
        {`${APP.name} ${APP.version}\n${t('account.about')}`}
      </Text>
    </Screen>
  );
}
