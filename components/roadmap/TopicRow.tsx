import { ListRow, type ListRowProps } from '@/components/ui';
import { useText } from '@/locales/useText';

interface Props extends Omit<ListRowProps, 'status'> {
  done: boolean;
  inPlan: boolean;
}

export function TopicRow({ done, inPlan, ...row }: Props) {
  const { t } = useText();
  const planned = inPlan ? { label: t('status.inPlan') } : undefined;
  return (
    <ListRow
      {...row}
      status={done ? { tone: 'right', icon: 'checkmark', label: t('status.done') } : planned}
    />
  );
}
