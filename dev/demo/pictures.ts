import type { Signature } from "@fusewell/contract"
import sharp from "sharp"

function repeatShape(count: number, drawShape: (index: number) => string) {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join("")
}

function drawSwitchboard(trippedIndex?: number) {
  const breakers = repeatShape(12, (index) => {
    const isTripped = index === trippedIndex
    return `<g transform="translate(${45 + (index % 6) * 12} ${index < 6 ? 32 : 63})">
      <rect width="10" height="24" rx="1.5" fill="#ededf0"/>
      <rect x="2.5" y="${isTripped ? 12 : 4}" width="5" height="8" rx="1.5" fill="${isTripped ? "#c00" : "#2e2e2e"}"/>
    </g>`
  })
  return `<rect width="160" height="120" fill="#fff3d6"/>
    <circle cx="80" cy="60" r="56" fill="#ffe6a3"/>
    <path d="M64 95v25M80 95v25M96 95v25M80 0v25" stroke="#d9c38b" stroke-width="5"/>
    <rect x="36" y="22" width="88" height="75" rx="7" fill="#fff"/>${breakers}`
}

const PICTURES = {
  trippedSwitchboard: drawSwitchboard(9),
  repairedSwitchboard: drawSwitchboard(),
  airConditioner: `<rect width="160" height="120" fill="#e1f1fb"/>
    <circle cx="80" cy="70" r="54" fill="#cbe6f8"/>
    <path d="M130 40h30" stroke="#fff" stroke-width="6"/>
    <rect x="26" y="24" width="108" height="38" rx="9" fill="#fff"/>
    <circle cx="121" cy="35" r="6" fill="#ffd6d6"/>
    <circle cx="121" cy="35" r="3" fill="#c00"/>
    <g fill="none" stroke-linecap="round">
      <path d="M38 53h84" stroke="#2e2e2e" stroke-width="4"/>
      <path d="M55 72q0 14-9 22M72 72q0 16-4 28M88 72q0 16 4 28M105 72q0 14 9 22" stroke="#3e9bd8" stroke-width="3"/>
    </g>`,
  boiler: `<rect width="160" height="120" fill="#dff3ec"/>
    <path d="M0 30h160M0 60h160M0 90h160M20 0v120M50 0v120M110 0v120M140 0v120" stroke="#c4e8dc" stroke-width="1.5"/>
    <path d="M80 0v20" stroke="#b5c4bf" stroke-width="14"/>
    <path d="M68 88v16H0" fill="none" stroke="#c00" stroke-width="4"/>
    <path d="M92 88v16h68" fill="none" stroke="#3e9bd8" stroke-width="4"/>
    <rect x="53" y="16" width="54" height="74" rx="7" fill="#fff"/>
    <circle cx="80" cy="44" r="13" fill="#ededf0"/>
    <path d="M80 44l-8 6" stroke="#c00" stroke-width="2.5" stroke-linecap="round"/>
    <rect x="62" y="69" width="22" height="10" rx="2" fill="#2e2e2e"/>
    <circle cx="94" cy="74" r="4.5" fill="#d5d7de"/>`,
  roof: `<rect width="160" height="120" fill="#ffebd9"/>
    <circle cx="128" cy="24" r="14" fill="#ffb800"/>
    <rect y="104" width="160" height="16" fill="#b9d8a6"/>
    <rect x="32" y="68" width="96" height="38" fill="#fff"/>
    <rect x="52" y="26" width="9" height="14" fill="#8f4a33"/>
    <path d="M40 36h80l18 34H22z" fill="#c8643f"/>
    <path d="M34 47h92M28 59h104" stroke="#a95233" stroke-width="1.5"/>
    <path d="M44 78h16v14H44zM100 78h16v14h-16z" fill="#cbe6f8"/>
    <rect x="73" y="80" width="14" height="26" fill="#2e2e2e"/>`,
}

export type PictureName = keyof typeof PICTURES

export function renderPicture(name: PictureName): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 160 120">${PICTURES[name]}</svg>`
  return sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer()
}

/** A line of shrinking loops, underlined. */
export function drawSignature(): Signature {
  const loops = Array.from({ length: 160 }, (_, index): [number, number] => {
    const angle = index / 3.6
    const height = 75 * Math.exp(-index / 45) + 16 + 8 * Math.sin(index / 9)
    return [
      Math.round(110 + index * 2.4 + 22 * Math.sin(angle)),
      Math.round(150 - index / 8 + height * Math.cos(angle)),
    ]
  })
  return [
    loops,
    [
      [150, 232],
      [330, 208],
      [510, 200],
    ],
  ]
}
