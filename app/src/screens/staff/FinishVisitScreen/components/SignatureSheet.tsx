import { SIGNATURE_CANVAS, type Signature } from "@fusewell/contract"
import { Button } from "components/Button/Button"
import type { OverlayControlProps } from "components/Overlay/Overlay"
import { Sheet } from "components/Sheet/Sheet"
import { SignatureInk } from "components/SignatureInk/SignatureInk"
import { useState, type Dispatch, type SetStateAction } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { GestureDetector, usePanGesture } from "react-native-gesture-handler"
import { extendStroke, startStroke, toCanvasPoint } from "../signatureStrokes"

interface SignaturePadProps {
  signature: Signature
  setSignature: Dispatch<SetStateAction<Signature>>
}

interface SignatureSheetProps extends OverlayControlProps {
  signerName: string
  onConfirm: (signature: Signature) => void
}

function SignaturePad({ signature, setSignature }: SignaturePadProps) {
  const { t } = useTranslation("agenda")
  const [width, setWidth] = useState<number>(SIGNATURE_CANVAS.width)
  const pen = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: (touch) =>
      setSignature((strokes) =>
        startStroke(strokes, toCanvasPoint(touch, width))
      ),
    onUpdate: (touch) =>
      setSignature((strokes) =>
        extendStroke(strokes, toCanvasPoint(touch, width))
      ),
  })

  return (
    <GestureDetector gesture={pen}>
      <View
        accessible
        role="img"
        aria-label={t("signature.pad")}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        className="rounded-card bg-fill"
      >
        <SignatureInk signature={signature} />
      </View>
    </GestureDetector>
  )
}

export function SignatureSheet({
  isOpen,
  onClose,
  signerName,
  onConfirm,
}: SignatureSheetProps) {
  const { t } = useTranslation(["agenda", "common"])
  const [signature, setSignature] = useState<Signature>([])
  const isEmpty = signature.length === 0

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("signature.label")}
      subtitle={t("signature.prompt", { name: signerName })}
      footer={
        <View className="flex-row gap-2">
          <Button
            size="footer"
            variant="outlined"
            label={t("common:actions.clear")}
            disabled={isEmpty}
            onPress={() => setSignature([])}
          />
          <Button
            size="footer"
            className="flex-1"
            label={t("common:actions.done")}
            disabled={isEmpty}
            onPress={() => {
              onConfirm(signature)
              onClose()
            }}
          />
        </View>
      }
    >
      <SignaturePad signature={signature} setSignature={setSignature} />
    </Sheet>
  )
}
