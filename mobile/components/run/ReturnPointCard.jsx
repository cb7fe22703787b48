import { useTranslation } from 'react-i18next';
import { NavigateButton } from '../orders/NavigateButton';
import { Card, Column, LeadingTile, Notice, Row, Text } from '../ui';

export function ReturnPointCard({ returnPoint, canNavigate }) {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={t('door:run.returnPoint.title')}>
      <Row accessible align="flex-start">
        <LeadingTile round icon="recycle" tone="violet" size={36} />
        <Column flex gap="none">
          <Text variant="heading">{t('door:run.returnPoint.title')}</Text>
          <Text>
            {t(`door:run.returnPoint.kinds.${returnPoint.kind}`, { name: returnPoint.name })}
          </Text>
        </Column>
      </Row>
      {returnPoint.kind === 'supermarket' && (
        <Notice
          tone="warning"
          icon="help-circle-outline"
          message={t('door:run.returnPoint.unconfirmed')}
        />
      )}
      {canNavigate && <NavigateButton compact order={returnPoint} />}
    </Card>
  );
}
