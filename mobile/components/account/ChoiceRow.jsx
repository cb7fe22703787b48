import { useState } from 'react';
import { BottomSheet, ListRow, RadioList } from '../ui';

/** A menu row that shows the selected one of `options`, each `{ value, label }`, and opens a sheet. */
export function ChoiceRow({ icon, tone, title, options, value, onChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectValue(nextValue) {
    setIsSheetOpen(false);
    onChange(nextValue);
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
        <RadioList hideLabel label={title} options={options} value={value} onChange={selectValue} />
      </BottomSheet>
    </>
  );
}
