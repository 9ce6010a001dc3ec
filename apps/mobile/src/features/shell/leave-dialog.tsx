import { ConfirmDialog } from '../../ui/confirm-dialog';

export const LeaveDialog = ({ onStay, onLeave }: { onStay(): void; onLeave(): void }) => (
  <ConfirmDialog
    title="Leave without saving?"
    text="What you changed here will be lost."
    cancelLabel="Keep editing"
    confirmLabel="Leave"
    onCancel={onStay}
    onConfirm={onLeave}
  />
);
