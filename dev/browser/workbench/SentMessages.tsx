import { formatPhone } from "@fusewell/contract"
import { useEffect, useState } from "react"
import type { SentMessage } from "../../sentMessage"
import { fetchSentMessages } from "../gateway"

const POLL_INTERVAL_MS = 1000

function useSentMessages() {
  const [messages, setMessages] = useState<SentMessage[]>([])

  useEffect(() => {
    function refreshMessages() {
      fetchSentMessages().then(setMessages, () => setMessages([]))
    }
    refreshMessages()
    const timer = setInterval(refreshMessages, POLL_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [])

  return messages
}

function MessageCard({ channel, to, subject, text, html }: SentMessage) {
  return (
    <article className="card">
      <small>
        {channel === "sms" ? `Text to ${formatPhone(to)}` : `Mail to ${to}`}
      </small>
      {subject && <strong>{subject}</strong>}
      <span>{text}</span>
      {html && (
        <details>
          <summary className="link">HTML version</summary>
          <iframe title={subject} sandbox="" srcDoc={html} loading="lazy" />
        </details>
      )}
    </article>
  )
}

export function SentMessages() {
  const messages = useSentMessages()

  return (
    <section aria-label="Texts and mails">
      <h2>Sent by the server, newest first</h2>
      {messages.length === 0 && (
        <p className="empty">
          Nothing yet. Codes and notices appear here and reach nobody.
        </p>
      )}
      {messages
        .map((message, index) => <MessageCard key={index} {...message} />)
        .reverse()}
    </section>
  )
}
