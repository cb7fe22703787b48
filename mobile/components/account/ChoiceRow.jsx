import { useState } from 'react';
import { BottomSheet, Icon, ListCard, ListRow } from '../ui';

/** A menu row that shows the selected one of `options`, each `{ value, label }`, and opens a sheet. */
export function ChoiceRow({ icon, tone, title, options, value, onChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectOption(option) {
    setIsSheetOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={options.find((option) => option.value === value).label}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet visible={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <ListCard role="radiogroup" aria-label={title}>
          {options.map((option) => (
            <ListRow
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              trailing={
                option.value === value ? (
                  <Icon name="radiobox-marked" color="primary" />
                ) : (
                  <Icon name="radiobox-blank" />
                )
              }
              onPress={() => selectOption(option)}
            />
          ))}
        </ListCard>
      </BottomSheet>
    </>
  );
}
