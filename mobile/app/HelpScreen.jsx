import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '../components/common';
import { BottlesTopic } from '../components/help/BottlesTopic';
import { ContactCard } from '../components/help/ContactCard';
import { MoneyTopic } from '../components/help/MoneyTopic';
import { ProblemsTopic } from '../components/help/ProblemsTopic';
import { SegmentedControl, SkeletonCards, Text } from '../components/ui';
import { usePublicSettings } from '../hooks/usePublicSettings';

const TOPICS = [
  { name: 'bottles', Content: BottlesTopic },
  { name: 'money', Content: MoneyTopic },
  { name: 'problems', Content: ProblemsTopic },
];

export default function HelpScreen({ navigation, route }) {
  const { t } = useTranslation();
  const settingsQuery = usePublicSettings();
  const topic = TOPICS.find(({ name }) => name === route.params?.topic) ?? TOPICS[0];
  const options = TOPICS.map(({ name }) => ({ value: name, label: t(`help:topics.${name}`) }));

  return (
    <Screen
      title={t('help:title')}
      headerContent={
        <SegmentedControl
          onHeader
          label={t('help:topicFilter')}
          options={options}
          value={topic.name}
          onChange={(name) => navigation.setParams({ topic: name })}
        />
      }
    >
      <topic.Content />
      <QueryView query={settingsQuery} skeleton={<SkeletonCards count={1} />}>
        {({ supportEmail }) => <ContactCard supportEmail={supportEmail} />}
      </QueryView>
      <Text variant="small" color="textSecondary" align="center">
        {t('help:credits')}
      </Text>
    </Screen>
  );
}
