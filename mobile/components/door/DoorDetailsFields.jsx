import { DOOR_TEXT_FIELDS, parsePhone, parseText, TEXT_FIELDS } from '@naveta/rules';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { TextField } from '../common';
import { Column, Row } from '../ui';

const MIN_FIELD_WIDTHS = { block: 72, stair: 72, floor: 72, flat: 110, intercom: 110 };

const parseDoorText = (text) => parseText(text ?? '', TEXT_FIELDS.doorDetail);
const parseOptionalPhone = (text) => parsePhone(text ?? '');

/** The inputs of the form value `doorDetails`, which may start as null. */
export function DoorDetailsFields({ control }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <Column>
      <Row wrap align="flex-start">
        {DOOR_TEXT_FIELDS.map((name) => (
          <TextField
            key={name}
            control={control}
            name={`doorDetails.${name}`}
            label={t(`door:details.fields.${name}`)}
            parse={parseDoorText}
            autoCapitalize="characters"
            autoCorrect={false}
            style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTHS[name] * fontScale }}
          />
        ))}
      </Row>
      <TextField
        control={control}
        name="doorDetails.phone"
        label={t('door:details.phone')}
        hint={t('door:details.phoneHint')}
        icon="phone-outline"
        parse={parseOptionalPhone}
        inputMode="tel"
        autoComplete="tel"
      />
    </Column>
  );
}
