import { parseText, TEXT_FIELDS } from '@naveta/rules';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useAddressEditor } from '../../hooks/newOrder/useAddressEditor';
import { TextField } from '../common';
import { LocationFailureNotice } from '../map/LocationFailureNotice';
import { PlaceSuggestions } from '../map/PlaceSuggestions';
import { Button, Column, IconButton, Notice } from '../ui';
import { PinPicker } from './PinPicker';
import { PinPreview } from './PinPreview';

const parseAddressText = (text) => parseText(text, TEXT_FIELDS.addressText);

/**
 * Edits the `addressText` and `pin` values of `form`. `picker` comes from useAddressSubmit.
 * `onType` fires on each keystroke, so that the screen can scroll the suggestions into view.
 */
export function AddressFields({ form, picker, onType }) {
  const { t } = useTranslation();
  const editor = useAddressEditor(form);
  const { addressText, pin, device, suggestions } = editor;
  const hasNumber = /\d/.test(addressText);
  const lacksHouseNumber = pin && suggestions.length === 0 && !hasNumber;

  function handleChangeText() {
    editor.setIsSuggesting(true);
    onType?.();
  }

  /** The keyboard hides the pin, so it stays open only while a house number is still to be typed. */
  function selectSuggestion(place) {
    if (hasNumber) Keyboard.dismiss();
    editor.selectSuggestion(place);
  }

  function confirmPin(manualPin) {
    picker.close();
    editor.placeManualPin(manualPin);
  }

  return (
    <Column>
      <TextField
        multiline
        control={form.control}
        name="addressText"
        parse={parseAddressText}
        label={t('map:address.label')}
        placeholder={t('map:address.placeholder')}
        hint={lacksHouseNumber ? t('map:address.addNumber') : undefined}
        trailing={
          addressText !== '' && (
            <IconButton icon="close" label={t('map:address.clear')} onPress={editor.clearAddress} />
          )
        }
        autoComplete="street-address"
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onChangeText={handleChangeText}
        onSubmitEditing={() => editor.setIsSuggesting(false)}
        inputStyle={styles.input}
      />
      <PlaceSuggestions places={suggestions} onSelect={selectSuggestion} />
      {editor.isUnmatched && (
        <Notice
          icon="map-search-outline"
          message={t('map:address.unmatched')}
          action={{ label: t('map:picker.title'), onPress: picker.open }}
        />
      )}
      <Button
        compact
        variant="secondary"
        icon="crosshairs-gps"
        label={t('map:location.use')}
        loading={device.isLocating}
        onPress={editor.placeDevicePin}
      />
      <LocationFailureNotice
        failure={device.failure}
        advice={!pin && t('map:address.typeInstead')}
      />
      {pin && <PinPreview addressText={addressText} pin={pin} onAdjust={picker.open} />}
      {picker.isOpen && <PinPicker pin={pin} onConfirm={confirmPin} onClose={picker.close} />}
    </Column>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 68, lineHeight: 22 } });
