export { showToast, ToastOutlet } from './toasts';
