import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLicense } from '../../contexts/LicenseContext';
import { getById } from '../../utils/collections';
import { formatSymbolList } from '../../utils/format';
import PickerChip from '../PickerChip';

/** Picks a guitar, scale or chord type. `catalogName` is the locale section with the item names. */
export default function CatalogPicker({
  catalog,
  catalogName,
  selectedItem,
  onSelect,
  ...chipProps
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLocked } = useLicense();
  // Most chord types have no name but their suffix, which is the same in every language.
  const getItemName = (item) => t(`${catalogName}.${item.id}`, { defaultValue: item.suffix });

  const listOptions = () =>
    catalog.map((item) => ({
      id: item.id,
      label: getItemName(item),
      detail: item.degrees && formatSymbolList(item.degrees.map((degree) => degree.label)),
      isLocked: isLocked(item),
    }));

  function selectItem(id) {
    if (isLocked(getById(catalog, id))) navigation.navigate('Vip');
    else onSelect(id);
  }

  return (
    <PickerChip
      hasMenu
      label={getItemName(selectedItem)}
      listOptions={listOptions}
      selectedId={selectedItem.id}
      onSelect={selectItem}
      style={styles.chip}
      {...chipProps}
    />
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
