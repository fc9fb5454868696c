import { UiProviders } from "components/UiProviders/UiProviders"
import { resolveLanguage } from "locales/language"
import { useEffect, useState } from "react"
import { AppRegistry } from "react-native"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { SafeAreaProvider } from "react-native-safe-area-context"
import { StartFailedScreen } from "screens/common/StartFailedScreen/StartFailedScreen"
import type { Services } from "services/ports/Services"
import { readDeviceInfo } from "../adapters/deviceInfo"
import { name as appName } from "../app.json"
import { App } from "../src/App"

type CreateServices = (serverUrl: string) => Promise<Services>

/** Set by MainActivity.kt and SceneDelegate.swift from the build's settings. */
interface InitialProps {
  serverUrl: string
}

interface PhoneRootProps extends InitialProps {
  createServices: CreateServices
}

function PhoneRoot({ serverUrl, createServices }: PhoneRootProps) {
  const [services, setServices] = useState<Services>()
  const [hasFailed, setHasFailed] = useState(false)

  useEffect(() => {
    if (hasFailed) return
    createServices(serverUrl).then(setServices, (error: unknown) => {
      console.error("Creating the services failed.", error)
      setHasFailed(true)
    })
  }, [createServices, serverUrl, hasFailed])

  if (hasFailed) {
    return (
      <SafeAreaProvider>
        <UiProviders language={resolveLanguage(readDeviceInfo().localeTags)}>
          <StartFailedScreen onRetry={() => setHasFailed(false)} />
        </UiProviders>
      </SafeAreaProvider>
    )
  }
  if (!services) return null

  return (
    <KeyboardProvider>
      <App services={services} />
    </KeyboardProvider>
  )
}

export function registerApp(createServices: CreateServices) {
  function Root({ serverUrl }: InitialProps) {
    return <PhoneRoot serverUrl={serverUrl} createServices={createServices} />
  }
  AppRegistry.registerComponent(appName, () => Root)
}
