import { useCountThreadsQuery } from "services/api/chatApi"

export function useUnreadThreadCount(): number {
  return useCountThreadsQuery().data?.unread ?? 0
}
