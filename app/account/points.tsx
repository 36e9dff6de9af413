import {
  Banner,
  Button,
  ConfirmButton,
  ErrorBanner,
  Hero,
  ListRow,
  Loading,
  Pill,
  Row,
  ScreenFrame,
  Section,
} from '@/components/ui';
import { List } from '@/components/ui/List';
import { EMBLEMS } from '@/constants/emblems';
import { localDay } from '@/domain/learner';
import { redemptionOffer, VND_PER_POINT } from '@/domain/points';
import { usePoints } from '@/hooks/useBilling';
import { useLearner } from '@/hooks/useLearner';
import { useText } from '@/locales/useText';

export function PointsScreen() {
  const { t, date, price, access } = useText();
  const learner = useLearner();
  const { history, redeem } = usePoints();
  const { points } = learner.state.summary;
  const { days, cost, pointsMissing } = redemptionOffer(learner);

  const header = (
    <>
      <Hero
        title={t('points.count', { count: points })}
        hint={t('points.hint', { price: price(VND_PER_POINT) })}
      />
      {redeem.isSuccess && (
        <Banner
          tone="right"
          icon="ribbon"
          title={t('renew.added', { count: redeem.variables })}
          message={access(learner)}
        />
      )}
      {days > 0 ? (
        <ConfirmButton
          label={t('points.use')}
          question={t('points.ask', { count: days })}
          consequence={t('points.cost', { cost, left: points - cost })}
          busy={redeem.isPending}
          error={redeem.error}
          onConfirm={(outcome) => redeem.mutate(days, outcome)}
        />
      ) : (
        <Banner icon="star" message={t('points.missing', { count: pointsMissing })} />
      )}
      <Section title={t('points.tiers')}>
        <Row wrap>
          {learner.catalog.config.streakTiers.map((tier) => (
            <Pill
              key={tier.days}
              tone="waiting"
              icon="flame"
              label={`${t('common.days', { count: tier.days })}: ${tier.points}`}
            />
          ))}
        </Row>
      </Section>
      <Section
        title={t('points.history')}
        hint={history.isEnabled ? undefined : t('points.noHistory')}
      />
    </>
  );

  return (
    <ScreenFrame title={t('points.title')}>
      <List
        header={header}
        items={history.data?.pages.flat() ?? []}
        keyOf={({ number }) => String(number)}
        draw={(entry) => (
          <ListRow
            emblem={entry.reason === 'streak' ? EMBLEMS.points : EMBLEMS.pace}
            title={
              entry.reason === 'streak'
                ? t('home.streak', { count: entry.streakLength })
                : t('renew.added', { count: entry.days })
            }
            facts={date(localDay(learner, entry.at))}
            status={
              entry.delta > 0
                ? { tone: 'right', label: `+${entry.delta}` }
                : { tone: 'quiet', label: String(entry.delta) }
            }
          />
        )}
        footer={
          history.isFetching ? (
            <Loading />
          ) : (
            <>
              <ErrorBanner error={history.error} />
              {history.isError && (
                <Button variant="outline" label={t('common.retry')} onPress={history.refetch} />
              )}
              {history.hasNextPage && (
                <Button variant="link" label={t('points.older')} onPress={history.fetchNextPage} />
              )}
            </>
          )
        }
      />
    </ScreenFrame>
  );
}
