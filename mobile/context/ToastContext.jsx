import { createContext, useCallback, useContext, useState } from 'react';
import { Toast } from '../components/common/Toast';

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, showToast] = useState(null);
  const dismissToast = useCallback(() => showToast(null), []);
  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.message} toast={toast} onDismiss={dismissToast} />}
    </ToastContext>
  );
}

/** Returns `showToast({ message, tone?, onPress? })`. A new toast replaces the visible one. */
export function useShowToast() {
  return useContext(ToastContext);
}
