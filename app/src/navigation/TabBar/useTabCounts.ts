import { skipToken } from "@reduxjs/toolkit/query"
import { useUnreadThreadCount } from "hooks/useUnreadThreadCount"
import { useUser } from "hooks/useUser"
import { useCountRequestsQuery } from "services/api/requestApi"
import type { TabParamList } from "../types"

export function useTabCounts(): Partial<Record<keyof TabParamList, number>> {
  const isStaff = useUser()?.role === "staff"
  const { data: requestCounts } = useCountRequestsQuery(
    isStaff ? { query: { status: "open" } } : skipToken
  )
  return {
    Chats: useUnreadThreadCount(),
    Inbox: requestCounts?.byStatus.needs_us,
  }
}
