import { AccessibilityInfo } from 'react-native';
import { useToast as useToaster } from 'react-native-toast-notifications';

/** Shows a short message, and says it to screen readers. */
export const useToast = () => {
    const toaster = useToaster();
    return (message: string): void => {
        toaster.show(message);
        AccessibilityInfo.announceForAccessibility(message);
    };
};
