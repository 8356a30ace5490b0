import { useServices } from '@/services/services-context';

import { useToast } from '../feedback/ToastProvider';

/** Returns a function that offers a text to the share sheet as a message. */
export function useShareText(): (text: string) => Promise<void> {
  const { shareSheet } = useServices();
  const showToast = useToast();
  return (text) =>
    shareSheet
      .shareText(text)
      .catch(() =>
        showToast({ message: 'The text could not be sent', detail: 'Try again, or share the PDF.', isError: true }),
      );
}
