import { createStyleHook, MIN_TOUCH_SIZE } from '../../styles';
import { InlineIcon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A pressable pill: a toggle if `selected` is given, otherwise a button. */
export function ChoiceChip({ label, icon, selected, onPress, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected, style]}
      {...props}
    >
      {icon && <InlineIcon name={icon} size={18} color={selected ? 'onPrimary' : 'primary'} />}
      <Text variant="label" color={selected ? 'onPrimary' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * A wrapping group of `options`, each `{ value, label, icon?, accessibilityLabel? }`.
 * With `multiple`, `value` is an array. `label` is the group's accessible name.
 */
export function ChoiceChips({ label, options, value, onChange, multiple = false }) {
  const isSelected = (option) => (multiple ? value.includes(option.value) : value === option.value);

  function selectOption(option) {
    if (!multiple) onChange(option.value);
    else if (isSelected(option)) onChange(value.filter((item) => item !== option.value));
    else onChange([...value, option.value]);
  }

  return (
    <Row wrap gap="sm" role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map((option) => (
        <ChoiceChip
          key={String(option.value)}
          role={multiple ? 'checkbox' : 'radio'}
          label={option.label}
          aria-label={option.accessibilityLabel ?? option.label}
          icon={option.icon}
          selected={isSelected(option)}
          onPress={() => selectOption(option)}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
