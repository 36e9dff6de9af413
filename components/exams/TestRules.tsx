import { Card, IconTile, Row, Text } from '@/components/ui';
import type { Emblem } from '@/constants/emblems';
import { useText } from '@/locales/useText';

const RULES = [
  { rule: 'clips', icon: 'headset', color: 'blue' },
  { rule: 'blanks', icon: 'create', color: 'orange' },
  { rule: 'pause', icon: 'pause', color: 'green' },
] as const satisfies (Emblem & { rule: string })[];

export function TestRules() {
  const { t } = useText();
  return (
    <Card>
      {RULES.map(({ rule, ...emblem }) => (
        <Row key={rule} gap="md">
          <IconTile {...emblem} />
          <Text variant="small" color="secondary" fill>
            {t(`intro.${rule}`)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
