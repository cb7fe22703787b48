import { Fragment } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../styles';
import { STATUS_STYLES } from '../common';
import { Icon, Row } from '../ui';

const STEP_ICONS = ['bottle-soda-classic-outline', 'bike', 'shopping-outline', 'wallet-outline'];
const STEP_INDEXES = {
  open: 0,
  claimed: 1,
  picked_up: 2,
  disputed: 2,
  completed: STEP_ICONS.length,
};

/** Draws how far an order has come. Screen readers get the same from the timeline. */
export function StepTracker({ status }) {
  const styles = useStyles();
  const currentIndex = STEP_INDEXES[status];

  function getIcon(index) {
    if (index < currentIndex) return { name: 'check', color: 'onHeaderButton' };
    if (index === currentIndex) return { name: STATUS_STYLES[status].icon, color: 'onAccent' };
    return { name: STEP_ICONS[index], color: 'onHeaderSecondary' };
  }

  return (
    <Row aria-hidden gap="xs">
      {STEP_ICONS.map((icon, index) => (
        <Fragment key={icon}>
          {index > 0 && <View style={[styles.line, index <= currentIndex && styles.done]} />}
          <View
            style={[
              styles.disc,
              index < currentIndex && styles.done,
              index === currentIndex && styles.current,
            ]}
          >
            <Icon size={18} {...getIcon(index)} />
          </View>
        </Fragment>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, radii }) => ({
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.headerControl,
  },
  line: { flex: 1, height: 3, borderRadius: radii.pill, backgroundColor: colors.headerControl },
  done: { backgroundColor: colors.headerButton },
  current: { backgroundColor: colors.accent },
}));
