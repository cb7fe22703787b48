import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, ChoiceChips, Column, Divider, SwitchRow, Text } from '../ui';

const MIN_COUNT_CHOICES = [0, 25, 50, 100, 200];

/** Edits the filters of `search`. A change applies at once. */
export function FilterSheet({ visible, search, onClose }) {
  const { t } = useTranslation();
  const { filters, setFilters } = search;
  const options = MIN_COUNT_CHOICES.map((minCount) => ({
    value: minCount,
    label: minCount === 0 ? t('map:filters.anyCount') : `${minCount}+`,
  }));
  const footer = (
    <>
      <Button label={t('common:actions.done')} onPress={onClose} />
      <Button
        compact
        variant="text"
        label={t('map:filters.clear')}
        disabled={search.activeFilterCount === 0}
        onPress={search.clearFilters}
      />
    </>
  );

  return (
    <BottomSheet visible={visible} title={t('map:filters.title')} onClose={onClose} footer={footer}>
      <Column gap="sm">
        <Text variant="bodyStrong">{t('map:filters.minCount')}</Text>
        <ChoiceChips
          label={t('map:filters.minCount')}
          options={options}
          value={filters.minCount}
          onChange={(minCount) => setFilters({ ...filters, minCount })}
        />
      </Column>
      <Divider />
      <SwitchRow
        padded={false}
        title={t('map:filters.availableNow')}
        subtitle={t('map:filters.availableNowHint')}
        value={filters.availableNow}
        onChange={(availableNow) => setFilters({ ...filters, availableNow })}
      />
    </BottomSheet>
  );
}
