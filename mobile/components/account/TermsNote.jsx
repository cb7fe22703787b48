import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenPublicPage } from '../../hooks/account/useOpenPublicPage';
import { spacing } from '../../styles';
import { Button, Column, Row, Text } from '../ui';

export function TermsNote() {
  const { t } = useTranslation();
  const openPublicPage = useOpenPublicPage();
  return (
    <Column gap="none" style={styles.note}>
      <Text variant="small" color="textSecondary" align="center">
        {t('account:welcome.termsNote')}
      </Text>
      <Row wrap gap="none" justify="center">
        <Button
          compact
          role="link"
          variant="text"
          label={t('account:welcome.terms')}
          onPress={() => openPublicPage('/terms')}
        />
        <Button
          compact
          role="link"
          variant="text"
          label={t('account:welcome.privacy')}
          onPress={() => openPublicPage('/privacy')}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ note: { paddingTop: spacing.xs } });
