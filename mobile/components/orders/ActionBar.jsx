import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorNotice } from '../common';
import { Column, Row, Text } from '../ui';

/**
 * Buttons side by side, or stacked when their labels do not fit. Above them is `message`, which
 * says why one is disabled, or else the `error` of the last attempt.
 */
export function ActionBar({ message, error, children }) {
  return (
    <Column gap="sm">
      {message ? (
        <Text variant="caption" align="center" maxFontSizeMultiplier={1.4}>
          {message}
        </Text>
      ) : (
        <ErrorNotice error={error} />
      )}
      <Row wrap gap="sm">
        {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '36%', maxWidth: '100%' },
});
