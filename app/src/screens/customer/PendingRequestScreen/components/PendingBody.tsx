import { AttachedPhoto } from "components/AttachedPhoto/AttachedPhoto"
import { Banner } from "components/Banner/Banner"
import { EmergencyAlert } from "components/EmergencyAlert/EmergencyAlert"
import { ProblemCard } from "components/ProblemCard/ProblemCard"
import { ProgressHeader } from "components/ProgressHeader/ProgressHeader"
import { useIsOnline } from "hooks/useIsOnline"
import { usePendingRequest } from "hooks/usePendingRequest"
import Clock from "lucide-react-native/icons/clock"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { OutboxItemOf } from "services/outbox/outboxItem"

export function PendingBody({ item }: { item: OutboxItemOf<"request"> }) {
  const { t } = useTranslation(["requests", "errors", "sync"])
  const isOnline = useIsOnline()
  const { status, address } = usePendingRequest(item)
  const { body, photos, errorCode } = item

  return (
    <>
      <ProgressHeader
        title={body.title}
        area={body.area}
        address={address}
        status={status}
        reachedStepCount={0}
      />
      <View className="gap-3 px-4 pb-2 pt-4">
        {body.area === "emergency_electrical" && (
          <EmergencyAlert state="unsent" />
        )}
        {errorCode === null ? (
          <Banner
            tone="waiting"
            icon={Clock}
            message={t(
              isOnline ? "pending.sendingHint" : "pending.offlineHint"
            )}
          />
        ) : (
          <Banner
            tone="accent"
            title={t("pending.refusedTitle")}
            message={t(`errors:${errorCode}`)}
          />
        )}
        <ProblemCard request={body}>
          {photos.length > 0 && (
            <View className="flex-row flex-wrap gap-2">
              {photos.map((photo, index) => (
                <AttachedPhoto
                  key={photo.id}
                  photo={photo}
                  label={t("sync:photo.numbered", { number: index + 1 })}
                  className="h-[58px] w-[58px] rounded-tile"
                />
              ))}
            </View>
          )}
        </ProblemCard>
      </View>
    </>
  )
}
