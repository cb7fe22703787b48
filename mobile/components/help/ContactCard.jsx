import { openURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, LeadingTile, Notice, Row, Text } from '../ui';

export function ContactCard({ supportEmail }) {
  const { t } = useTranslation();
  const [hasNoMailApp, setHasNoMailApp] = useState(false);

  function composeMail() {
    openURL(`mailto:${supportEmail}`).catch(() => setHasNoMailApp(true));
  }

  return (
    <Card>
      <Row>
        <LeadingTile icon="lifebuoy" />
        <Column flex gap="none">
          <Text role="heading" variant="bodyStrong">
            {t('help:contact.title')}
          </Text>
          <Text selectable variant="caption" color="textSecondary">
            {supportEmail}
          </Text>
        </Column>
      </Row>
      {hasNoMailApp && <Notice role="alert" tone="warning" message={t('help:contact.noMailApp')} />}
      <Button
        variant="secondary"
        icon="email-outline"
        label={t('help:contact.write')}
        onPress={composeMail}
      />
    </Card>
  );
}
