export const sync = {
  stale: {
    offline: "Offline · last updated {{time}}",
    failed: "Couldn't refresh · last updated {{time}}",
  },
  needsConnection: "You're offline. This needs a connection.",
  moreFailed: "We couldn't load more.",
  outbox: {
    sending: "Pending · sending…",
    waiting: "Pending · sends when you're online",
    failed: "Not sent",
    discardTitle: "Discard without sending?",
    discardMessage: "What you wrote and attached will be lost.",
  },
  photo: {
    add: "Add a photo",
    camera: "Take a photo",
    photoLibrary: "Choose from your photos",
    denied: {
      camera: "Camera access is off.",
      photoLibrary: "Photo access is off.",
      both: "Camera and photo access are off.",
    },
    deniedHint: "To attach photos, allow access in your phone's settings.",
    numbered: "Photo {{number}}",
    remove: "Remove photo {{number}}",
    uploading: "Uploading photo",
    uploadFailed: "A photo isn't uploaded yet. We'll try again when you send.",
    unavailable: "Photo not available",
  },
  crash: {
    title: "Something went wrong",
    message: "Your drafts and anything waiting to be sent are safe.",
  },
}
