import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { Toast } from '../../components/ui/Toast'
import { useAppContext } from '../../providers/AppContextProvider'

export function ToastHost(): ReactNode {
  const { toast } = useAppContext().stores
  const { message } = useStore(toast)
  return message && <Toast message={message} onHide={toast.hideToast} />
}
