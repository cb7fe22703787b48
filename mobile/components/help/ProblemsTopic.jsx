import { useTranslation } from 'react-i18next';
import { Section } from '../ui';
import { QuestionList } from './QuestionList';

const QUESTIONS_BY_AUDIENCE = {
  recycler: ['noCollector', 'wrongCount', 'unpaidPickup'],
  collector: ['nobodyHome', 'cannotClaim', 'missingDeposit'],
  everyone: ['roleSwitch', 'safety', 'noSignal'],
};

export function ProblemsTopic() {
  const { t } = useTranslation();
  return Object.entries(QUESTIONS_BY_AUDIENCE).map(([audience, names]) => (
    <Section key={audience} title={t(`help:audiences.${audience}`)}>
      <QuestionList names={names} />
    </Section>
  ));
}
