import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';

export function NewOrderButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="plus"
      label={t('common:tabs.NewOrder')}
      onPress={() => navigation.navigate('NewOrder')}
    />
  );
}
