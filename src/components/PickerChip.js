import { useState } from 'react';
import Chip from './Chip';
import OptionGrid from './OptionGrid';
import Sheet from './Sheet';

/** A chip that opens a sheet of options. `listOptions` runs only while the sheet is open. */
export default function PickerChip({
  title,
  label,
  listOptions,
  selectedId,
  onSelect,
  columns,
  ...chipProps
}) {
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(option) {
    setIsOpen(false);
    onSelect(option.id);
  }

  return (
    <>
      <Chip
        label={label}
        aria-label={`${title}: ${label}`}
        onPress={() => setIsOpen(true)}
        {...chipProps}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <OptionGrid
            options={listOptions()}
            selectedId={selectedId}
            columns={columns}
            onSelect={handleSelect}
          />
        </Sheet>
      )}
    </>
  );
}
