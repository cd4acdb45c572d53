import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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
  // Most chord types have no name but their suffix, which is the same in every language.
  const getItemName = (item) => t(`${catalogName}.${item.id}`, { defaultValue: item.suffix });

  const listOptions = () =>
    catalog.map((item) => ({
      id: item.id,
      label: getItemName(item),
      detail: item.degrees?.map((degree) => degree.label).join(' '),
    }));

  return (
    <PickerChip
      hasMenu
      label={getItemName(selectedItem)}
      listOptions={listOptions}
      selectedId={selectedItem.id}
      onSelect={onSelect}
      style={styles.chip}
      {...chipProps}
    />
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
