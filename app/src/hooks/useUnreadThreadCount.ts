import { useCountThreadsQuery } from "services/api/chatApi"

export function useUnreadThreadCount(): number {
  const { unreadCount } = useCountThreadsQuery(undefined, {
    selectFromResult: ({ data }) => ({ unreadCount: data?.unread ?? 0 }),
  })
  return unreadCount
}
