import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';
import { FieldBox, FieldFrame, type FieldProps } from './FieldFrame';

interface PickerFieldProps extends FieldProps {
  valueText: string;
  isPlaceholder?: boolean;
  hasChevron?: boolean;
  renderPicker: (closePicker: () => void) => ReactNode;
}

/** A field whose value is chosen in a sheet or a system dialog. */
export function PickerField({
  valueText,
  isPlaceholder,
  hasChevron = true,
  renderPicker,
  ...fieldProps
}: PickerFieldProps) {
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <FieldFrame {...fieldProps}>
      <Touchable aria-label={`${fieldProps.label}: ${valueText}`} onPress={openPicker}>
        <FieldBox {...fieldProps}>
          <AppText variant="input" color={isPlaceholder ? 'textMuted' : 'text'} numberOfLines={1} grows>
            {valueText}
          </AppText>
          {hasChevron && <Icon name="chevron-down" size={18} />}
        </FieldBox>
      </Touchable>
      {isOpen && renderPicker(() => setIsOpen(false))}
    </FieldFrame>
  );
}
