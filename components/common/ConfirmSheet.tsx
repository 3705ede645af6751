import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({ message, confirmLabel, onConfirm, ...props }: ConfirmSheetProps) {
  function confirmAndClose() {
    props.onClose();
    onConfirm();
  }

  return (
    <Sheet
      {...props}
      footer={
        <>
          <Button variant="danger" label={confirmLabel} onPress={confirmAndClose} />
          <Button variant="secondary" label="Cancel" onPress={props.onClose} />
        </>
      }
    >
      <AppText color="textSubtitle">{message}</AppText>
    </Sheet>
  );
}
