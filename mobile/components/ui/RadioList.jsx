import { createStyleHook } from '../../styles';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A labelled list of `options`, each `{ value, label }`, of which one can be chosen. */
export function RadioList({ label, hideLabel = false, options, value, onChange }) {
  const styles = useStyles();
  return (
    <Column gap="sm" role="radiogroup" aria-label={label}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              color={isSelected ? 'primary' : 'inputBorder'}
            />
            <Text flex>{option.label}</Text>
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, tones, radii, spacing }) => ({
  option: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.primary, backgroundColor: tones.success.background },
}));
