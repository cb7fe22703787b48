import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import { FadeIn, Icon, ListCard, ListRow, Text } from '../ui';
import { HELP_VALUES } from './helpValues';

function Question({ name }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ListRow
        title={t(`help:questions.${name}.question`)}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <FadeIn distance={-4} style={styles.answer}>
          <Text color="textSecondary">{t(`help:questions.${name}.answer`, HELP_VALUES)}</Text>
        </FadeIn>
      )}
    </>
  );
}

export function QuestionList({ names }) {
  return (
    <ListCard>
      {names.map((name) => (
        <Question key={name} name={name} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  answer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
