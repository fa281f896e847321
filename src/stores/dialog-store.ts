import { create } from 'zustand';

type Question = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

export const useDialogStore = create<{
  open: (Question & { answer: (isConfirmed: boolean) => void }) | null;
}>(() => ({ open: null }));

/** Asks in a dialog, and resolves to whether the user agreed. */
export function askToConfirm(question: Question) {
  useDialogStore.getState().open?.answer(false);

  return new Promise<boolean>((resolve) => {
    function answer(isConfirmed: boolean) {
      useDialogStore.setState({ open: null });
      resolve(isConfirmed);
    }
    useDialogStore.setState({ open: { ...question, answer } });
  });
}
