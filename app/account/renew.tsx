import {
  Banner,
  Button,
  Card,
  Chips,
  ErrorBanner,
  Hero,
  Row,
  Screen,
  Section,
  StateView,
  Text,
} from '@/components/ui';
import { pendingCreditDays } from '@/domain/idleCredit';
import { useRenewal } from '@/hooks/useBilling';
import { useLearner } from '@/hooks/useLearner';
import { useText } from '@/locales/useText';
import { useStack } from '../navigation/routes';

export function RenewScreen() {
  const { t, local, price, access } = useText();
  const { goBack } = useStack();
  const learner = useLearner();
  const { products, order, testControls } = useRenewal();
  const creditDays = pendingCreditDays(learner);
  const orderButton = (productId: string | null) => ({
    busy: order.isPending && order.variables === productId,
    disabled: order.isPending && order.variables !== productId,
    onPress: () => order.mutate(productId),
  });

  if (order.isSuccess) {
    const renewal = order.data;
    return (
      <Screen title={t('renew.title')}>
        <StateView
          icon="ribbon"
          title={
            renewal
              ? t('renew.added', { count: renewal.periodDays + renewal.creditDays })
              : t('renew.restored')
          }
          hint={access(learner)}
          action={{ label: t('common.continue'), onPress: goBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('renew.title')}>
      <Hero title={access(learner)} hint={t('renew.hint')} />
      <ErrorBanner error={order.error ?? products.error} />
      {creditDays > 0 && (
        <Banner tone="right" icon="moon" message={t('renew.credit', { count: creditDays })} />
      )}
      {products.data?.map(({ id, title, priceVnd, periodDays }) => (
        <Card key={id}>
          <Row wrap spread>
            <Text variant="heading">{local(title)}</Text>
            <Text variant="section" color="brand">
              {price(priceVnd)}
            </Text>
          </Row>
          <Text variant="small" color="secondary">
            {t('renew.terms', {
              count: periodDays,
              price: price(Math.round(priceVnd / periodDays)),
            })}
          </Text>
          <Button label={t('renew.buy', { title: local(title) })} {...orderButton(id)} />
        </Card>
      ))}
      {products.isSuccess && (
        <Button variant="link" label={t('renew.restore')} {...orderButton(null)} />
      )}
      {testControls && (
        <Section title={t('renew.testStore')} hint={t('renew.testStoreHint')}>
          <Chips
            label={t('renew.testStore')}
            labelOf={(outcome) => t(`renew.outcome.${outcome}`)}
            {...testControls}
          />
        </Section>
      )}
    </Screen>
  );
}
