import { Path } from "react-native-svg"

export function MarkArt() {
  return (
    <>
      <Path
        d="M20.6 4.2a5.4 5.4 0 0 1 6.8 0l14.6 12a5.4 5.4 0 0 1 2 4.1V39a6 6 0 0 1-6 6H10a6 6 0 0 1-6-6V20.3a5.4 5.4 0 0 1 2-4.1z"
        fill="#CC0000"
      />
      <Path
        d="M26.5 14 16 28.5h7L21.5 39 32 24.5h-7z"
        fill="#fff"
        stroke="#fff"
        strokeWidth="1.5"
        strokeLinejoin="round"
      />
    </>
  )
}
