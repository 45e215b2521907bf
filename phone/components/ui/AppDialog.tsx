import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { AppButton } from './AppButton';
import { AppText } from './AppText';
import { Card } from './Card';

interface AppDialogProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Shown while it is mounted. It adds the Cancel button. */
export function AppDialog({ title, onClose, children }: AppDialogProps) {
  return (
    <Portal>
      <Modal visible onDismiss={onClose} contentContainerStyle={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
          <Card role="dialog" aria-label={title} style={styles.card}>
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            {children}
            <AppButton variant="plain" label="Cancel" onPress={onClose} />
          </Card>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

interface ConfirmDialogProps extends Omit<AppDialogProps, 'children'> {
  text: string;
  confirmLabel: string;
  onConfirm(): void;
}

export function ConfirmDialog({
  text,
  confirmLabel,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps) {
  function handleConfirm(): void {
    dialogProps.onClose();
    onConfirm();
  }
  return (
    <AppDialog {...dialogProps}>
      <AppText tone="secondaryText">{text}</AppText>
      <AppButton variant="destructive" label={confirmLabel} onPress={handleConfirm} />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '88%', maxWidth: 400, maxHeight: '94%', alignSelf: 'center', borderRadius: 16 },
  card: { padding: 22, paddingBottom: 8 },
});
