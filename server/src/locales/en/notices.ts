/** `body` and `actions` make up an SMS, so they stay within the GSM alphabet. */
export const notices = {
  dateTimePattern: "EEEE d MMMM 'at' HH:mm",
  requestSubject: "{{heading}} (request #{{number}})",
  toggleFootnote: "You can turn these messages off in the app, under Profile.",
  templates: {
    quote: {
      heading: "Your quote is ready",
      body: "Your quote for request #{{number}} comes to {{amount}}.",
    },
    slots: {
      heading: "Choose a time for your visit",
      body: "We're ready to book your visit for request #{{number}}.",
    },
    requestReply: {
      heading: "You have a new message",
      body: "We sent you a message about request #{{number}}.",
    },
    supportReply: {
      heading: "You have a new message",
      body: "We sent you a message in the support chat.",
    },
    visitBooked: {
      heading: "Your visit is booked",
      body: "Your visit for request #{{number}} is booked for {{dateTime}}.",
    },
    visitMoved: {
      heading: "Your visit has moved",
      body: "Your visit for request #{{number}} has moved to {{dateTime}}.",
    },
    visitCancelled: {
      heading: "Your visit is cancelled",
      body: "Your visit on {{dateTime}} for request #{{number}} is cancelled.",
    },
    visitNoAccess: {
      heading: "We couldn't get in",
      body: "Our technician came for request #{{number}} but couldn't get in.",
    },
    visitReminder: {
      heading: "Your visit is coming up",
      body: "See you on {{dateTime}} for request #{{number}}.",
    },
    onWay: {
      heading: "Your technician is on the way",
      body: "{{technicianName}} is on the way for request #{{number}}, arriving at about {{clockTime}}.",
    },
    assignmentAdded: {
      heading: "You have a new visit",
      body: "You have a new visit on {{dateTime}} for request #{{number}}.",
    },
    assignmentMoved: {
      heading: "One of your visits has moved",
      body: "Your visit for request #{{number}} is now on {{dateTime}}.",
    },
    assignmentCancelled: {
      heading: "One of your visits is cancelled",
      body: "The visit on {{dateTime}} for request #{{number}} is cancelled.",
    },
    assignmentRemoved: {
      heading: "A colleague has taken over a visit",
      body: "Your visit on {{dateTime}} for request #{{number}} has gone to a colleague.",
    },
    emergency: {
      heading: "New emergency",
      body: "EMERGENCY. Request #{{number}} has come in and you are on call.",
    },
    emergencyEscalation: {
      heading: "Nobody has seen this emergency",
      body: "EMERGENCY. Nobody has opened request #{{number}} yet and the customer is waiting.",
    },
  },
  actions: {
    answerQuote: "Open the app to read and answer it.",
    chooseTime: "Open the app to choose a time.",
    readReply: "Open the app to read it.",
    changeTime: "Need another time? Ask in the app.",
    openAgenda: "See your agenda in the app.",
    openEmergency: "Open it in the app now.",
    callToAnswer: "To accept or decline it, call {{supportPhone}}.",
    callToArrange: "To arrange a time, call {{supportPhone}}.",
    callToChange: "Need another time? Call {{supportPhone}}.",
    callIfAway: "Nobody in? Call {{supportPhone}}.",
    callWithQuestions: "To find out more, call {{supportPhone}}.",
  },
}
