import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastContent {
  kind: 'success' | 'warning' | 'error';
  message: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

export const displayToast = (content: ToastContent): void => {
  Toast.show({
    type: 'app',
    props: content,
    visibilityTime:
      content.action || content.detail ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(
    [content.message, content.detail].filter(Boolean).join('. '),
  );
};

export const displayWriteFailure = (): void =>
  displayToast({
    kind: 'error',
    message: 'Couldn’t save',
    detail:
      'Nothing was changed. Check that your phone has free space, then try again.',
  });

export const displayExportFailure = (): void =>
  displayToast({
    kind: 'error',
    message: 'Couldn’t export',
    detail: 'Check that your phone has free space, then try again.',
  });

export const SYNC_FAILURE_MESSAGE = 'Reminders were not scheduled';

export const PERMISSION_DENIED_TOAST: ToastContent = {
  kind: 'warning',
  message: 'Dotkeep isn’t allowed to send notifications',
};
