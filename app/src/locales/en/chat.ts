export const chat = {
  list: {
    title: "Chats",
    filter: "Show chats",
    all: "All",
    awaiting: "Needs an answer",
    newChat: "Chat with support",
    you: "You",
    customerEmpty: {
      title: "No chats yet",
      message: "Each request has its own chat. For anything else, just ask us.",
      action: "Ask a question",
    },
    staffEmpty: {
      title: "No chats yet",
      message:
        "Customers' messages arrive here. To write first, open a request.",
      action: "Open the inbox",
    },
    awaitingEmpty: {
      title: "All answered",
      message: "No customer is waiting for a reply.",
      action: "Show all chats",
    },
  },
  supportTitle: "Technical support",
  generalSubject: "General questions",
  untitled: "Chat",
  call: "Call {{name}}",
  viewRequest: "View request: {{status}}",
  empty: {
    customer: {
      title: "How can we help?",
      message: "Write to our technicians here. A photo often helps.",
    },
    staff: {
      title: "No messages yet",
      message: "The customer and the whole team see what you write here.",
    },
  },
  photo: "Photo",
  openPhoto: "Open photo",
  removedMessage: "Message removed",
  state: { sent: "Sent", read: "Read" },
  cannotOpenLink: "This device can't open that link",
  resolve: "No answer needed",
  jumpToLatest: "Jump to latest",
  closed: "This customer's account has been deleted.",
  composer: {
    message: "Message",
    send: "Send message",
  },
  banner: {
    request: "Request #{{number}} · {{area}}",
    newRequest: "New request",
    newEmergency: "New emergency",
  },
}
