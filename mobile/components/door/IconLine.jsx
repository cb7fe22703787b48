import { InlineIcon, Row, Text } from '../ui';

/** One fact, led by its icon. */
export function IconLine({ icon, tone, variant = 'caption', color = 'textSecondary', children }) {
  return (
    <Row gap="sm">
      <InlineIcon name={icon} size={20} tone={tone} />
      <Text flex variant={variant} color={color} tone={tone}>
        {children}
      </Text>
    </Row>
  );
}
