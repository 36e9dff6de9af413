import type { ReactNode } from 'react';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  hint?: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, hint, trailing, children }: Props) {
  return (
    <Column gap="sm" role="group" aria-label={title}>
      <Row>
        <Text role="heading" aria-level={2} variant="section" fill>
          {title}
        </Text>
        {trailing}
      </Row>
      {hint !== undefined && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
      {children}
    </Column>
  );
}
