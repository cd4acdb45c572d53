import { createStore } from '../utils/createStore';

/** The toast that ToastHost has yet to show, or null. */
export const pendingToast = createStore(null);

/** `type` is 'success' or 'error'. */
export const showToast = (type, message) => pendingToast.setState({ type, message });
