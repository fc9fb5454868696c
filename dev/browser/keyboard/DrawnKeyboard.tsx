import { useState } from "react"
import { createPortal } from "react-dom"
import type { TextField } from "./useFocusedField"
import "./keyboard.css"

const LETTER_ROWS = [
  [..."qwertyuiop"],
  [..."asdfghjkl"],
  ["shift", ..."zxcvbnm", "del"],
  ["123", "hide", "space", "return"],
]
const SYMBOL_ROWS = [
  [..."1234567890"],
  [..."-/:;()€&@"],
  [..."+_.,?!'", "del"],
  ["abc", "hide", "space", "return"],
]
const DIGIT_ROWS = [[..."123"], [..."456"], [..."789"]]
const KEYPAD_ROWS: Record<string, string[][]> = {
  numeric: [...DIGIT_ROWS, ["hide", "0", "del"]],
  decimal: [...DIGIT_ROWS, [",", "0", "del"]],
  tel: [...DIGIT_ROWS, ["+", "0", "del"]],
}

// Unlike assigning `value`, editing commands fire the input events that React listens to.
function insertText(text: string) {
  document.execCommand("insertText", false, text)
}

function pressReturn(field: TextField) {
  const event = new KeyboardEvent("keydown", {
    key: "Enter",
    bubbles: true,
    cancelable: true,
  })
  if (field.dispatchEvent(event) && field instanceof HTMLTextAreaElement) {
    insertText("\n")
  }
}

interface DrawnKeyboardProps {
  field: TextField
  height: number
}

export function DrawnKeyboard({ field, height }: DrawnKeyboardProps) {
  const [textRows, setTextRows] = useState(LETTER_ROWS)
  const [isShifted, setIsShifted] = useState(false)
  const rows = KEYPAD_ROWS[field.inputMode || field.type] ?? textRows

  const commands: Record<string, () => void> = {
    shift: () => setIsShifted(!isShifted),
    del: () => document.execCommand("delete"),
    "123": () => setTextRows(SYMBOL_ROWS),
    abc: () => setTextRows(LETTER_ROWS),
    hide: () => field.blur(),
    space: () => insertText(" "),
    return: () => pressReturn(field),
  }

  function renderKey(key: string) {
    const command = commands[key]
    if (command) {
      return (
        <span
          key={key}
          className="keyboard-command"
          data-label={key}
          onClick={command}
        />
      )
    }

    const character = isShifted ? key.toUpperCase() : key
    function typeCharacter() {
      insertText(character)
      setIsShifted(false)
    }
    return <span key={key} data-label={character} onClick={typeCharacter} />
  }

  return createPortal(
    <div
      className="system-ui keyboard"
      style={{ height }}
      data-testid="keyboard"
      aria-hidden
    >
      {rows.map((keys) => (
        <div key={keys.join()}>{keys.map(renderKey)}</div>
      ))}
    </div>,
    document.body
  )
}
