import { Circle, Path, Rect } from "react-native-svg"

export function ElectricalArt() {
  return (
    <>
      <Rect width="160" height="100" fill="#FFF3D6" />
      <Circle cx="108" cy="46" r="32" fill="#FFE6A3" />
      <Path d="M108 0v22" stroke="#2E2E2E" strokeWidth="2" />
      <Circle cx="108" cy="48" r="9" fill="#FFB800" />
      <Path d="M86 47a22 22 0 0 1 44 0z" fill="#2E2E2E" />
      <Rect x="103" y="19" width="10" height="9" rx="2" fill="#2E2E2E" />
      <Path
        d="M108 63v7M94 58l-4 5M122 58l4 5"
        stroke="#F0A000"
        strokeWidth="2.5"
        strokeLinecap="round"
      />
      <Path d="M42 80v20M54 80v20" stroke="#D9C38B" strokeWidth="4" />
      <Rect x="24" y="26" width="48" height="56" rx="6" fill="#fff" />
      <Rect x="30" y="34" width="36" height="18" rx="3" fill="#EDEDF0" />
      <Rect x="30" y="57" width="36" height="18" rx="3" fill="#EDEDF0" />
      <Path
        d="M37 39v4M48 39v4M59 39v4M37 62v4M48 62v4"
        stroke="#2E2E2E"
        strokeWidth="6"
        strokeLinecap="round"
      />
      <Path
        d="M59 66v4"
        stroke="#CC0000"
        strokeWidth="6"
        strokeLinecap="round"
      />
    </>
  )
}
