import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { spacing } from '../../styles';
import { Icon } from './Icon';
import { LeadingTile } from './IconTile';
import { Column, Row } from './Layout';
import { Text } from './Text';

export function RowLabel({ icon, tone, title, subtitle, destructive = false }) {
  return (
    <>
      {icon && <LeadingTile icon={icon} tone={destructive ? 'danger' : tone} />}
      <Column flex gap="none">
        <Text variant="bodyStrong" color={destructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Column>
    </>
  );
}

/** A row of a ListCard. With `onPress` it is a button, and `trailing` defaults to a chevron. */
export function ListRow({ icon, tone, title, subtitle, destructive, trailing, onPress, ...props }) {
  const label = <RowLabel {...{ icon, tone, title, subtitle, destructive }} />;
  if (!onPress) {
    return (
      <Row style={styles.row} {...props}>
        {label}
        {trailing}
      </Row>
    );
  }
  return (
    <TouchableRipple
      role="button"
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={() => onPress()}
      {...props}
    >
      <Row style={[styles.row, props.disabled && styles.disabled]}>
        {label}
        {trailing === undefined ? <Icon name="chevron-right" /> : trailing}
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  disabled: { opacity: 0.6 },
});
