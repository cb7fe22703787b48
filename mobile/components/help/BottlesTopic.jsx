import { useTranslation } from 'react-i18next';
import { Card, Divider, Icon, Row, Text } from '../ui';
import { ContainerDrawing } from './ContainerDrawing';
import { QuestionList } from './QuestionList';

const MATERIALS = ['plastic', 'glass', 'metal'];
const ACCEPTED_RULES = ['mark', 'volume', 'condition'];
const REFUSED_RULES = ['dairy', 'damaged'];

function Rule({ name, icon, color }) {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      <Icon name={icon} color={color} />
      <Text flex>{t(`help:bottles.rules.${name}`)}</Text>
    </Row>
  );
}

export function BottlesTopic() {
  const { t } = useTranslation();
  return (
    <>
      <Card title={t('help:bottles.title')}>
        <Row wrap gap="sm">
          {MATERIALS.map((material) => (
            <ContainerDrawing
              key={material}
              material={material}
              label={t(`help:bottles.materials.${material}`)}
            />
          ))}
        </Row>
        {ACCEPTED_RULES.map((name) => (
          <Rule key={name} name={name} icon="check-circle" color="primary" />
        ))}
        <Divider />
        {REFUSED_RULES.map((name) => (
          <Rule key={name} name={name} icon="close-circle" color="danger" />
        ))}
      </Card>
      <QuestionList names={['mark', 'orderSize', 'handover', 'privacy']} />
    </>
  );
}
